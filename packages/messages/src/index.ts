export * from './createTranslator';
export * from './inEnglish';
export * from './message';
export * from './saying';
export * from './wording';
export * from './labels/reportWords';
export * from './labels/columnWords';
