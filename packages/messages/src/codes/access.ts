import { defineWords } from '../wording';

export const accessCodes = defineWords({});
