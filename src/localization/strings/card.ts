import { defineStrings } from '../defineStrings';

export const card = defineStrings({ en: {}, fi: {} });
