import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@sfr/messages';
import { useState } from 'react';

import { ChoiceDialog, ListRow, useSnackbar } from '../../../components';
import { useLanguage, useT } from '../../../hooks';
import { settingsWords } from '../words';

export const LanguageSetting = () => {
  const t = useT();
  const showMessage = useSnackbar();
  const { chosen, choose } = useLanguage();
  const [choosing, setChoosing] = useState(false);
  const nameOf = (language: Language | null) => (language ? LANGUAGE_NAMES[language] : t(settingsWords.sameAsPhone));

  return (
    <>
      <ListRow
        mark={{ icon: 'translate', tone: 'primary' }}
        title={t(settingsWords.language)}
        detail={nameOf(chosen)}
        chevron
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceDialog
          label={t(settingsWords.language)}
          options={[null, ...LANGUAGES].map((value) => ({ value, label: nameOf(value) }))}
          value={chosen}
          onChange={(language) => void choose(language).catch(() => showMessage(t(settingsWords.languageNotSaved)))}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </>
  );
};
