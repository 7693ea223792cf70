import { defineStrings } from '../defineStrings';

export const roadWeather = defineStrings({ en: {}, fi: {} });
