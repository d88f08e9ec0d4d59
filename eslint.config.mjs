export { default } from '@sfr/eslint-config';
