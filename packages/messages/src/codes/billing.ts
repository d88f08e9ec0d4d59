import { defineWords } from '../wording';

export const billingCodes = defineWords({});
