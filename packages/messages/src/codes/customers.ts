import { defineWords } from '../wording';

export const customerCodes = defineWords({});
