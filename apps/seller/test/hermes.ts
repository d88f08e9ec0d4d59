// Takes away what Node has and Hermes lacks, on one system or both.

const MISSING = [
  [Intl, ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter']],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array.prototype, ['toSorted']],
  [globalThis, ['crypto']],
] as const;

for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);
