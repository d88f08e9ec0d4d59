import { Alert, Typography } from '@mui/material';
import { backupsApi } from '@sfr/contract';
import { dayInZone, daysBetween } from '@sfr/domain';

import { useOfficeQuery } from '../../../api';
import { useCompany, useT, useToday } from '../../../hooks';

import { backupWords } from './backupWords';

/** A daily backup is never older than yesterday. */
const DAYS_BEFORE_LATE = 2;

export const LastBackup = () => {
  const t = useT();
  const today = useToday();
  const { timeZone } = useCompany();
  const { data } = useOfficeQuery(backupsApi.last);
  if (!data) return null;

  const { madeAt } = data;
  if (madeAt !== null && daysBetween(dayInZone(new Date(madeAt), timeZone), today) >= DAYS_BEFORE_LATE) {
    return <Alert severity="warning">{t(backupWords.late, { madeAt })}</Alert>;
  }
  return (
    <Typography variant="body2" color="textSecondary">
      {madeAt === null ? t(backupWords.never) : t(backupWords.last, { madeAt })}
    </Typography>
  );
};
