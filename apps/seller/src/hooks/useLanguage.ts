import { createFormats, type Formats } from '@sfr/domain';
import { createTranslator, type Language, localeFor, type Translator } from '@sfr/messages';
import { createContext, use } from 'react';

export interface Reader {
  formats: Formats;
  t: Translator;
}

export interface LanguageChoice {
  /** Null follows the phone. */
  chosen: Language | null;
  choose: (language: Language | null) => Promise<void>;
  seller: Reader;
  customer: Reader;
}

export const createReader = (language: Language, deviceLocale: string, currency: string): Reader => {
  const formats = createFormats(currency, localeFor(language, deviceLocale));
  return { formats, t: createTranslator(language, formats) };
};

const inEnglish = createReader('en', 'en-US', 'USD');

export const LanguageContext = createContext<LanguageChoice>({
  chosen: null,
  choose: () => Promise.reject(new Error('A language can be chosen only under LanguageProvider')),
  seller: inEnglish,
  customer: inEnglish,
});

export const useLanguage = (): LanguageChoice => use(LanguageContext);

/** Figures in the seller's locale and the company's currency. One set is shared by every row. */
export const useFormats = (): Formats => useLanguage().seller.formats;

export const useT = (): Translator => useLanguage().seller.t;

/** Words and figures for what a customer receives, which are in the company's language. */
export const useCustomerReader = (): Reader => useLanguage().customer;
