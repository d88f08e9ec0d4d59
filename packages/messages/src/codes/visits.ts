import { defineWords } from '../wording';

export const visitCodes = defineWords({});
