import type { ImportKind } from '@sfr/contract';
import { useState } from 'react';

import { DayFilter, NumberInput } from '../../../components';
import { useT } from '../../../hooks';
import type { Draft } from '../useImportDraft';

import { readingWords } from './readingWords';
import { ChoiceSetting, type SettingProps, TypedSetting } from './settings';

const SEPARATORS = {
  comma: readingWords.comma,
  semicolon: readingWords.semicolon,
  tab: readingWords.tab,
  bar: readingWords.bar,
};

/** The kinds that carry figures from accounting's books, which allow for our orders up to some batch. */
const DATED_KINDS: ImportKind[] = ['products', 'stock', 'portfolio'];

const ThroughBatch = ({ batch, onChange }: { batch: number | null; onChange: SettingProps['onChange'] }) => {
  const t = useT();
  const [typed, setTyped] = useState(batch);
  const take = () => {
    const isUsable = typed === null || (Number.isInteger(typed) && typed >= 0);
    if (isUsable && typed !== batch) onChange({ throughBatch: typed ?? undefined });
  };
  return (
    <NumberInput
      label={t(readingWords.throughBatch)}
      hint={t(readingWords.batchHint)}
      min={0}
      decimals={0}
      value={typed}
      onChange={setTyped}
      onBlur={take}
      onKeyDown={({ key }) => key === 'Enter' && take()}
      slotProps={{ inputLabel: { shrink: true } }}
    />
  );
};

export const ReadingSettings = ({
  kind,
  draft: { file, settings },
  onChange,
}: {
  kind: ImportKind;
  draft: Draft;
  onChange: SettingProps['onChange'];
}) => {
  const t = useT();
  const given = { settings, onChange, open: readingWords.fromTheFile };
  const batch = typeof settings.throughBatch === 'number' ? settings.throughBatch : null;

  return (
    <>
      <ChoiceSetting
        {...given}
        name="dateOrder"
        label={readingWords.dateOrder}
        choices={{ dmy: readingWords.dayFirst, mdy: readingWords.monthFirst }}
      />
      <ChoiceSetting
        {...given}
        name="decimalMark"
        label={readingWords.decimalMark}
        choices={{ point: readingWords.point, comma: readingWords.decimalComma }}
      />
      {/\.xlsx$/i.test(file.name) ? (
        <TypedSetting {...given} name="sheet" label={readingWords.sheet} open={readingWords.firstSheet} />
      ) : (
        <ChoiceSetting {...given} name="separator" label={readingWords.separator} choices={SEPARATORS} />
      )}
      {DATED_KINDS.includes(kind) && (
        <>
          <DayFilter
            label={t(readingWords.asOf)}
            value={settings.asOf ?? ''}
            onChange={(day) => onChange({ asOf: day || undefined })}
          />
          <ThroughBatch key={batch} batch={batch} onChange={onChange} />
        </>
      )}
    </>
  );
};
