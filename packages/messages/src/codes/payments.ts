import { defineWords } from '../wording';

export const paymentCodes = defineWords({});
