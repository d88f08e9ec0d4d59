import { Box } from '@mui/material';
import { DATE_STYLES, type Layout, LAYOUT_DELIMITERS, LAYOUT_ENCODINGS, LAYOUT_FILES } from '@sfr/contract';
import { ENCODING_LABELS } from '@sfr/exchange/portable';
import { useFormikContext } from 'formik';

import { CheckField, ChoiceField, InputField, NumberField, Section } from '../../../components';
import { useT } from '../../../hooks';
import { rowWordOf } from '../describeLayout';
import type { LayoutValues } from '../layoutForm';
import { layoutWords, fileWords, delimiterWords, repeatWords } from '../words';

const choicesOf = <const Value extends string>(values: readonly Value[], labelOf: (value: Value) => string) =>
  values.map((value) => ({ value, label: labelOf(value) }));

export const FileSettings = () => {
  const t = useT();
  const { kind, file, rowPer } = useFormikContext<LayoutValues>().values;
  const isWorkbook = file === 'workbook';
  const isOfOrders = kind === 'orders';
  const encodingOf = (name: Layout['encoding']) =>
    name === 'utf-8-bom' ? t(layoutWords.withMark) : ENCODING_LABELS[name];
  return (
    <Section title={t(layoutWords.file)}>
      <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(230px, 1fr))', gap: 2 }}>
        <InputField name="name" label={t(layoutWords.name)} />
        <ChoiceField
          name="file"
          label={t(layoutWords.kindOfFile)}
          choices={choicesOf(LAYOUT_FILES, (each) => t(fileWords[each]))}
        />
        <ChoiceField
          name="delimiter"
          label={t(layoutWords.delimiter)}
          choices={choicesOf(LAYOUT_DELIMITERS, (each) => t(delimiterWords[each]))}
          disabled={file !== 'delimited'}
        />
        <ChoiceField
          name="encoding"
          label={t(layoutWords.encoding)}
          choices={choicesOf(LAYOUT_ENCODINGS, encodingOf)}
          disabled={isWorkbook}
        />
        <ChoiceField
          name="rowPer"
          label={t(layoutWords.rowPer)}
          choices={choicesOf(isOfOrders ? ['line', 'order', 'rate'] : ['line', 'order'], (each) =>
            t(rowWordOf(kind, each)),
          )}
        />
        <ChoiceField
          name="orderCells"
          label={t(isOfOrders ? layoutWords.orderCells : layoutWords.paymentCells)}
          choices={choicesOf(['repeated', 'blank'], (each) => t(repeatWords[each]))}
          disabled={rowPer !== 'line'}
        />
        <ChoiceField name="dateStyle" label={t(layoutWords.dates)} choices={choicesOf(DATE_STYLES, String)} />
        <ChoiceField
          name="decimalMark"
          label={t(layoutWords.decimals)}
          choices={choicesOf(['.', ','], (mark) => `1234${mark}50`)}
          disabled={isWorkbook}
        />
        <NumberField name="rowsPerFile" label={t(layoutWords.mostRows)} decimals={0} />
        <NumberField
          name="ordersPerFile"
          label={t(isOfOrders ? layoutWords.mostOrders : layoutWords.mostPayments)}
          decimals={0}
        />
        <CheckField name="headingRow" label={t(layoutWords.headingRow)} />
        {isWorkbook && <InputField name="sheet" label={t(layoutWords.sheet)} />}
        {file === 'delimited' && (
          <CheckField name="guardsFormulas" label={t(layoutWords.guard)} hint={t(layoutWords.guardHint)} />
        )}
      </Box>
    </Section>
  );
};
