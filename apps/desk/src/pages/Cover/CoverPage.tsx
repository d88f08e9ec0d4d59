import { Button } from '@mui/material';
import { coverApi, sellersApi } from '@sfr/contract';
import { useState } from 'react';

import { useOfficeQuery } from '../../api';
import { Page } from '../../components';
import { useCan, useT } from '../../hooks';

import { AbsenceDialog } from './components/AbsenceDialog';
import { Absences } from './components/Absences';
import { HandOverDialog } from './components/HandOverDialog';
import { PlanChanges } from './components/PlanChanges';
import { coverWords } from './words';

export const CoverPage = () => {
  const t = useT();
  const canChange = useCan()(coverApi.addAbsence);
  const sellers = useOfficeQuery(sellersApi.list).data ?? [];
  const [dialog, setDialog] = useState<'cover' | 'dayOff' | 'handOver' | null>(null);
  const nameOf = (code: string) => sellers.find((seller) => seller.code === code)?.name ?? code;
  const close = () => setDialog(null);

  return (
    <Page
      title={t(coverWords.title)}
      purpose={t(coverWords.purpose)}
      actions={
        canChange && (
          <>
            <Button variant="outlined" onClick={() => setDialog('handOver')}>
              {t(coverWords.handOver)}
            </Button>
            <Button variant="outlined" onClick={() => setDialog('dayOff')}>
              {t(coverWords.dayOff)}
            </Button>
            <Button variant="contained" onClick={() => setDialog('cover')}>
              {t(coverWords.cover)}
            </Button>
          </>
        )
      }
    >
      <Absences nameOf={nameOf} />
      <PlanChanges nameOf={nameOf} />
      {dialog === 'handOver' && <HandOverDialog onClose={close} />}
      {(dialog === 'cover' || dialog === 'dayOff') && <AbsenceDialog isCover={dialog === 'cover'} onClose={close} />}
    </Page>
  );
};
