import { defineWords } from '../wording';

export const exportCodes = defineWords({});
