import { defineStrings } from '../defineStrings';

export const curves = defineStrings({ en: {}, fi: {} });
