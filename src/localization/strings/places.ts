import { defineStrings } from '../defineStrings';

export const places = defineStrings({ en: {}, fi: {} });
