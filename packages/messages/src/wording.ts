import type { GetICUArgs } from '@schummar/icu-type-parser';

export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The language of a locale such as `es-CO`, and English for one that we do not speak. */
export const languageOf = (locale: string): Language =>
  LANGUAGES.find((language) => locale.toLowerCase().split(/[-_]/)[0] === language) ?? 'en';

/** A language with the device's region, so that month names match the words and figures keep the reader's marks. */
export const localeFor = (language: Language, deviceLocale: string): string =>
  [language, /[-_]([A-Z]{2}|\d{3})\b/.exec(deviceLocale)?.[1]].filter(Boolean).join('-');

/** Each language in its own words, so that a reader can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

/** One text in every language, in ICU message syntax. A missing language does not compile. */
export type Wording = Record<Language, string>;

/** A message as it arrives over the wire or from storage, where its code may be one that this version lacks. */
export interface Coded {
  code: string;
  params?: Params;
}

/** A message inside another is worded first. A list of texts is joined by commas, one of messages by semicolons. */
export type Param = string | number | Coded | readonly (string | number)[] | readonly Coded[];

export type Params = Record<string, Param>;

/** The values that a wording names, read from its English text. */
export type ParamsOf<Worded extends Wording> = Worded extends Wording
  ? GetICUArgs<Worded['en'], { ICUArgument: Param; ICUNumberArgument: number; ICUDateArgument: string }>
  : never;

/** Keeps each text's literal type, so that the compiler can check the values that it is given. */
export const defineWords = <const Words extends Record<string, Wording>>(words: Words): Words => words;
