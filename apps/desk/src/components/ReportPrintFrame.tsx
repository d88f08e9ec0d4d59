import { type ReportQuery, reportsApi } from '@sfr/contract';
import { reportPage } from '@sfr/exchange/portable';
import { type SyntheticEvent, useEffect, useEffectEvent } from 'react';

import { useOfficeQuery } from '../api';
import { useCompany, useFormats, useNotify, useLanguage, useT } from '../hooks';

import { reportFileWords } from './reportFileWords';

interface Props {
  name: string;
  query: ReportQuery;
  onDone: () => void;
}

/** Prints once, when it is mounted. */
export const ReportPrintFrame = ({ name, query, onDone }: Props) => {
  const t = useT();
  const { locale } = useLanguage();
  const company = useCompany();
  const formats = useFormats();
  const notify = useNotify();
  const { data, failure, isFetching } = useOfficeQuery(reportsApi.run, {
    params: { name },
    query: { ...query, locale },
  });

  const giveUp = useEffectEvent(() => {
    notify.failure(failure);
    onDone();
  });
  useEffect(() => {
    if (failure && !isFetching) giveUp();
  }, [failure, isFetching]);

  if (!data || isFetching) return null;

  const print = ({ currentTarget: { contentWindow } }: SyntheticEvent<HTMLIFrameElement>) => {
    contentWindow?.addEventListener('afterprint', onDone);
    contentWindow?.print();
  };
  return (
    <iframe
      title={t(reportFileWords.frame)}
      aria-hidden
      tabIndex={-1}
      srcDoc={reportPage([data.table], company.name, formats, t.language)}
      onLoad={print}
      style={{ position: 'fixed', width: 0, height: 0, border: 0 }}
    />
  );
};
