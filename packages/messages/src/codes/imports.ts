import { defineWords } from '../wording';

export const importCodes = defineWords({});
