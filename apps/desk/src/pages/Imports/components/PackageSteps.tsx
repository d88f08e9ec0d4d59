import { Box, Button, Typography } from '@mui/material';
import { type ImportKind, importsApi, profileApi } from '@sfr/contract';
import { PACKAGES } from '@sfr/exchange/portable';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { ChoiceFilter } from '../../../components';
import { useCan, useNotify, useT } from '../../../hooks';
import { importWords } from '../words';

/** The company's accounting package: how to save the file of this kind, and the export format that it reads. */
export const PackageSteps = ({ kind }: { kind: ImportKind }) => {
  const t = useT();
  const can = useCan();
  const notify = useNotify();
  const { data: chosen } = useOfficeQuery(importsApi.accountingPackage);
  const profile = useOfficeQuery(profileApi.get).data?.profile;
  const choose = useOfficeAction(importsApi.chooseAccountingPackage);
  const changeProfile = useOfficeAction(profileApi.change);
  if (!can(importsApi.chooseAccountingPackage)) return null;

  const { name, format, files = [] } = PACKAGES.find(({ id }) => id === chosen?.id) ?? {};
  const steps = files
    .filter((file) => file.kind === kind)
    .map(({ title, steps }) => t(importWords.howToSave, { title, steps: t(steps) }));
  const otherwise = name ? t(importWords.noPackageFile, { name }) : t(importWords.anyPackage);
  const choices = [
    { value: '', label: t(importWords.otherPackage) },
    ...PACKAGES.map((known) => ({ value: known.id, label: known.name })),
  ];

  return (
    <Box
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 1.5,
        '& .MuiTextField-root': { minWidth: 200 },
      }}
    >
      <ChoiceFilter
        label={t(importWords.package)}
        value={chosen?.id ?? ''}
        onChange={(id) => void choose({ body: { id: id || null } }).catch(notify.failure)}
        choices={choices}
      />
      <Typography variant="body2" color="textSecondary" sx={{ flex: '1 1 240px', whiteSpace: 'pre-line' }}>
        {steps.join('\n') || otherwise}
      </Typography>
      {name && format && profile && profile.format !== format && (
        <Button
          onClick={() =>
            changeProfile({ body: { format, base: { format: profile.format } } }).then(
              () => notify.success(t(importWords.formatUsed, { name })),
              notify.failure,
            )
          }
        >
          {t(importWords.useFormat, { name })}
        </Button>
      )}
    </Box>
  );
};
