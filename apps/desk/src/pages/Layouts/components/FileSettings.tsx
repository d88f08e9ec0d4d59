import { Box } from '@mui/material';
import { useFormikContext } from 'formik';

import { CheckField, ChoiceField, InputField, NumberField, Section } from '../../../components';
import { CHOICES } from '../choices';
import type { LayoutValues } from '../layoutForm';

export const FileSettings = () => {
  const { file, rowPer } = useFormikContext<LayoutValues>().values;
  const isWorkbook = file === 'workbook';
  return (
    <Section title="File">
      <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(200px, 1fr))', gap: 2 }}>
        <InputField name="name" label="Name" />
        <ChoiceField name="file" label="Kind of file" choices={CHOICES.file} />
        <ChoiceField name="delimiter" label="Delimiter" choices={CHOICES.delimiter} disabled={file !== 'delimited'} />
        <ChoiceField name="encoding" label="Encoding" choices={CHOICES.encoding} disabled={isWorkbook} />
        <ChoiceField name="rowPer" label="One row per" choices={CHOICES.rowPer} />
        <ChoiceField
          name="orderCells"
          label="An order's cells"
          choices={CHOICES.orderCells}
          disabled={rowPer === 'order'}
        />
        <ChoiceField name="dateStyle" label="Dates" choices={CHOICES.dateStyle} />
        <ChoiceField name="decimalMark" label="Decimals" choices={CHOICES.decimalMark} disabled={isWorkbook} />
        <NumberField name="rowsPerFile" label="Most rows in a file" decimals={0} />
        <NumberField name="ordersPerFile" label="Most orders in a file" decimals={0} />
        <CheckField name="headingRow" label="Heading row" />
      </Box>
    </Section>
  );
};
