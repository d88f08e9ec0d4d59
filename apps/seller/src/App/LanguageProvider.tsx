import { type Language, languageOf } from '@sfr/messages';
import { selectCompanyOrNull } from '@sfr/offline';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { readChosenLanguage, saveChosenLanguage, useDeviceLocale } from '../device/language';
import { createReader, LanguageContext, useAppSelector } from '../hooks';

/** ISO 4217's code for none: signing in comes before any company. */
const NO_CURRENCY = 'XXX';

export const LanguageProvider = ({ children }: { children: ReactNode }) => {
  const deviceLocale = useDeviceLocale();
  const currency = useAppSelector((state) => selectCompanyOrNull(state)?.currency ?? NO_CURRENCY);
  const companyLanguage = useAppSelector((state) => selectCompanyOrNull(state)?.language ?? 'en');
  const [chosen, setChosen] = useState<Language | null>(null);

  // A store that cannot be read has a screen of its own, which then follows the phone.
  useEffect(() => void readChosenLanguage().then(setChosen, () => undefined), []);

  const choice = useMemo(
    () => ({
      chosen,
      choose: (language: Language | null) => saveChosenLanguage(language).then(() => setChosen(language)),
      seller: createReader(chosen ?? languageOf(deviceLocale), deviceLocale, currency),
      customer: createReader(companyLanguage, deviceLocale, currency),
    }),
    [chosen, deviceLocale, currency, companyLanguage],
  );
  return <LanguageContext value={choice}>{children}</LanguageContext>;
};
