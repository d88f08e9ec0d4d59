export * from './createTranslator';
export * from './inEnglish';
export * from './labels/columnWords';
export * from './labels/reportWords';
export * from './labels/weekdayWords';
export * from './message';
export * from './saying';
export * from './wording';
