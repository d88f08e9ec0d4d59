import { Alert, Box, Stack, Typography } from '@mui/material';
import { profileApi, type SavedProfile } from '@sfr/contract';
import { codesToConfirm, type CodeToConfirm, confirmedCodes, formatLabel } from '@sfr/exchange/portable';

import { useOfficeAction } from '../../../api';
import { FormFailure, InputField, LeaveGuard, OfficeForm, SubmitButton, useFieldLook } from '../../../components';
import { useCan, useCompany, useNotify, useT } from '../../../hooks';
import { codeWords, profileWords } from '../words';

/** `field` is the code's name in an edit. */
const CodeField = ({ field, ...input }: { field: string; name: string; label: string; disabled: boolean }) => {
  useFieldLook(field, input);
  return <InputField {...input} />;
};

const toFields = ({ codes }: { codes: CodeToConfirm[] }) =>
  Object.fromEntries(codes.map(({ field, code }) => [field, code]));

export const CodesForm = ({ format, saved }: { format: string; saved: SavedProfile }) => {
  const t = useT();
  const canChange = useCan()(profileApi.changeCodes);
  const change = useOfficeAction(profileApi.changeCodes);
  const notify = useNotify();
  const codes = codesToConfirm(format, useCompany(), saved);
  const named = { format: formatLabel(format) };
  if (codes.length === 0) return <Typography color="textSecondary">{t(profileWords.noCodes, named)}</Typography>;

  const confirmed = confirmedCodes(format, saved.profile);
  const isConfirmed = confirmed && codes.every(({ field, use }) => field !== use || field in confirmed);
  const base = saved.profile.layouts.find(({ name }) => name === format)?.basedOn;
  const labelOf = ({ use, key }: CodeToConfirm) => {
    if (use === 'taxCodes') return t(profileWords.taxCode, { rate: Number(key) });
    if (use === 'taxAccounts') return t(profileWords.taxAccount, { rate: Number(key) });
    if (use === 'unitCodes') return key ? t(profileWords.unit, { unit: key }) : t(profileWords.noUnit);
    if (use !== 'sellerCodes') return t(codeWords[use]);
    return t(profileWords.sellerId, { code: key, name: saved.sellers.find(({ code }) => code === key)?.name ?? key });
  };

  return (
    <OfficeForm
      initialValues={{ codes }}
      toFields={toFields}
      onSubmit={async (_values, { base: started, ...changed }) => {
        await change({ params: { format }, body: { codes: changed as Record<string, string>, base: started } });
        notify.success(t(profileWords.codesConfirmed, named));
      }}
    >
      <Stack spacing={2} sx={{ maxWidth: 560 }}>
        {!isConfirmed && <Alert severity="warning">{t(profileWords.defaults)}</Alert>}
        {base && confirmedCodes(base, saved.profile) && (
          <Alert severity="info">{t(profileWords.followsBase, { format: formatLabel(base) })}</Alert>
        )}
        {codes.map((code, index) => (
          <CodeField
            key={code.field}
            field={code.field}
            name={`codes.${index}.code`}
            label={labelOf(code)}
            disabled={!canChange}
          />
        ))}
        <FormFailure />
        <LeaveGuard />
        {canChange && (
          <Box>
            <SubmitButton>{isConfirmed ? t(profileWords.save) : t(profileWords.confirmCodes)}</SubmitButton>
          </Box>
        )}
      </Stack>
    </OfficeForm>
  );
};
