import { defineWords } from '../wording';

export const syncCodes = defineWords({});
