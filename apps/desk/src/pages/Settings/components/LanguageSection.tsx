import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@sfr/messages';

import { ChoiceFilter, Section } from '../../../components';
import { useLanguage, useT } from '../../../hooks';

import { companyWords } from './companyWords';

export const LanguageSection = () => {
  const t = useT();
  const { chosen, choose } = useLanguage();
  const choices = [
    { value: '', label: t(companyWords.followBrowser) },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  return (
    <Section title={t(companyWords.thisBrowser)}>
      <ChoiceFilter
        label={t(companyWords.deskLanguage)}
        value={chosen ?? ''}
        choices={choices}
        onChange={(value) => choose(value === '' ? null : (value as Language))}
      />
    </Section>
  );
};
