import { defineStrings } from '../defineStrings';

export const location = defineStrings({ en: {}, fi: {} });
