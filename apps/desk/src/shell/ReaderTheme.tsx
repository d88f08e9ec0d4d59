import { createTheme, CssBaseline, ThemeProvider } from '@mui/material';
import { esES as coreSpanish } from '@mui/material/locale';
import { esES as gridSpanish } from '@mui/x-data-grid/locales';
import type { Language } from '@sfr/messages';
import { type ReactNode, useEffect } from 'react';

import { useLanguage } from '../hooks';
import { theme } from '../theme';

const THEMES: Record<Language, typeof theme> = { en: theme, es: createTheme(theme, gridSpanish, coreSpanish) };

/** The look, with the page and MUI's own texts in the reader's language. */
export const ReaderTheme = ({ children }: { children: ReactNode }) => {
  const { language } = useLanguage();
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  return (
    <ThemeProvider theme={THEMES[language]}>
      <CssBaseline />
      {children}
    </ThemeProvider>
  );
};
