import { TextField } from '@mui/material';
import type { Wording } from '@sfr/messages';

import { ChoiceFilter } from '../../../components';
import { useT } from '../../../hooks';
import type { DraftSettings } from '../useImportDraft';

export interface SettingProps {
  settings: DraftSettings;
  onChange: (changes: DraftSettings) => void;
}

interface ChoiceProps extends SettingProps {
  name: 'dateOrder' | 'decimalMark' | 'separator' | 'blankTax' | 'repeats' | 'priceList';
  label: Wording;
  /** What leaving it open is called. */
  open: Wording;
  choices: Record<string, Wording | string>;
}

export const ChoiceSetting = ({ name, label, open, choices, settings, onChange }: ChoiceProps) => {
  const t = useT();
  const listed = Object.entries(choices).map(([value, text]) => ({
    value,
    label: typeof text === 'string' ? text : t(text),
  }));
  return (
    <ChoiceFilter
      label={t(label)}
      value={settings[name] ?? ''}
      onChange={(value) => onChange({ [name]: value || undefined })}
      choices={[{ value: '', label: t(open) }, ...listed]}
    />
  );
};

interface TypedProps extends SettingProps {
  name: 'sheet' | 'priceList';
  label: Wording;
  open: Wording;
}

/** Takes effect when the user leaves the field, since each change reads the file again. */
export const TypedSetting = ({ name, label, open, settings, onChange }: TypedProps) => {
  const t = useT();
  const take = (text: string) => {
    if (text !== (settings[name] ?? '')) onChange({ [name]: text || undefined });
  };
  return (
    <TextField
      label={t(label)}
      placeholder={t(open)}
      defaultValue={settings[name]}
      onBlur={({ target }) => take(target.value.trim())}
      onKeyDown={({ key, target }) => key === 'Enter' && (target as HTMLElement).blur()}
      slotProps={{ inputLabel: { shrink: true } }}
    />
  );
};
