export * from './createTranslator';
export * from './inEnglish';
export * from './message';
export * from './wording';
