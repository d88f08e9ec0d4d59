import { defineWords } from '../wording';

export const orderCodes = defineWords({});
