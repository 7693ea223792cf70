import { defineStrings } from '../defineStrings';

export const storage = defineStrings({ en: {}, fi: {} });
