import { createFormats, type Formats } from '@sfr/domain';
import { createTranslator, type Language, languageOf, localeFor, type Translator } from '@sfr/messages';
import { use } from 'react';

import { useDeskDispatch, useDeskSelector } from '../store';
import { LANGUAGE_KEY, languageSlice } from '../store/languageSlice';

import { CompanyContext } from './useCompany';

/** ISO 4217's code for none: signing in comes before any company. */
const NO_CURRENCY = 'XXX';

const readers = new Map<string, { formats: Formats; t: Translator }>();

const readerOf = (language: Language, locale: string, currency: string, timeZone?: string) => {
  const key = [locale, currency, timeZone].join();
  const formats = readers.get(key)?.formats ?? createFormats(currency, locale, timeZone);
  const reader = readers.get(key) ?? { formats, t: createTranslator(language, formats) };
  readers.set(key, reader);
  return reader;
};

/** The reader's language: the one chosen in Settings, else the browser's. */
export const useLanguage = () => {
  const dispatch = useDeskDispatch();
  const chosen = useDeskSelector(languageSlice.selectSlice);
  const language = chosen ?? languageOf(navigator.language);
  const choose = (choice: Language | null) => {
    localStorage.setItem(LANGUAGE_KEY, choice ?? '');
    dispatch(languageSlice.actions.chosen(choice));
  };
  return { language, locale: localeFor(language, navigator.language), chosen, choose };
};

const useReader = () => {
  const { language, locale } = useLanguage();
  const company = use(CompanyContext);
  return readerOf(language, locale, company?.currency ?? NO_CURRENCY, company?.timeZone);
};

/** Figures in the reader's locale, and in the company's currency and time zone. */
export const useFormats = (): Formats => useReader().formats;

export const useT = (): Translator => useReader().t;
