import { defineStrings } from '../defineStrings';

export const stations = defineStrings({ en: {}, fi: {} });
