export * from './demo';
export * from './downloads';
export * from './files';
export * from './generateCompany';
export * from './orders';
export * from './random';
export * from './types';
export * from './workdays';
