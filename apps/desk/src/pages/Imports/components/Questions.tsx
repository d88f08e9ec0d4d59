import { Box, Checkbox, FormControlLabel } from '@mui/material';
import type { ImportResult } from '@sfr/contract';

import { Section } from '../../../components';
import { useT } from '../../../hooks';

import { readingWords } from './readingWords';
import { ChoiceSetting, type SettingProps, TypedSetting } from './settings';

/** What only the sender knows about a file. Each is offered where the file gives cause. */
export const Questions = ({
  preview,
  disabled,
  ...given
}: SettingProps & { preview: ImportResult; disabled: boolean }) => {
  const t = useT();
  const { settings, onChange } = given;
  const { kind, layout, priceLists, portfolio, problems } = preview;
  const mapping = layout?.mapping ?? {};
  const hasPrices = 'price' in mapping || priceLists.length > 0;

  const tick = (name: 'pricesIncludeTax' | 'add' | 'parkUnknown') => (
    <FormControlLabel
      key={name}
      label={t(readingWords[name])}
      control={
        <Checkbox
          checked={settings[name] ?? false}
          onChange={(_event, isOn) => onChange({ [name]: isOn || undefined })}
        />
      }
    />
  );

  const questions = [
    priceLists.length > 0 && (
      <ChoiceSetting
        key="default"
        {...given}
        name="priceList"
        label={readingWords.defaultList}
        open={readingWords.listUnchanged}
        choices={Object.fromEntries(priceLists.map((list) => [list, list]))}
      />
    ),
    hasPrices && priceLists.length === 0 && (
      <TypedSetting
        key="list"
        {...given}
        name="priceList"
        label={readingWords.intoList}
        open={readingWords.theDefault}
      />
    ),
    (settings.blankTax ?? problems.some(({ setting }) => setting === 'blankTax')) && (
      <ChoiceSetting
        key="tax"
        {...given}
        name="blankTax"
        label={readingWords.blankTax}
        open={readingWords.unsaid}
        choices={{ zero: readingWords.noTax, company: readingWords.companyRate }}
      />
    ),
    portfolio && portfolio.repeated > 0 && (
      <ChoiceSetting
        key="repeats"
        {...given}
        name="repeats"
        label={readingWords.repeats}
        open={readingWords.unsaid}
        choices={{ once: readingWords.once, each: readingWords.each }}
      />
    ),
    hasPrices && !('includes_tax' in mapping) && tick('pricesIncludeTax'),
    kind === 'routes' && tick('add'),
    portfolio?.accounts.some(({ state }) => state === 'unknown' || state === 'parked') && tick('parkUnknown'),
  ].filter(Boolean);
  if (questions.length === 0) return null;

  return (
    <Section title={t(readingWords.questions)}>
      <Box
        inert={disabled}
        sx={{
          display: 'flex',
          flexWrap: 'wrap',
          alignItems: 'center',
          gap: 2,
          '& .MuiTextField-root': { minWidth: 260 },
        }}
      >
        {questions}
      </Box>
    </Section>
  );
};
