import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import PrintIcon from '@mui/icons-material/PrintOutlined';
import { Button, Stack } from '@mui/material';
import { type ReportFileType, type ReportQuery, reportsApi } from '@sfr/contract';
import { useState } from 'react';

import { useDownloadUrl } from '../api';
import { useLanguage, useT } from '../hooks';

import { reportFileWords } from './reportFileWords';
import { ReportPrintFrame } from './ReportPrintFrame';

interface Props {
  name: string;
  query: ReportQuery;
  /** While there are no figures to take. */
  disabled?: boolean;
}

/** Takes a report away as CSV, as a workbook or on paper. */
export const ReportExportButtons = ({ name, query, disabled }: Props) => {
  const t = useT();
  const { locale } = useLanguage();
  const downloadUrl = useDownloadUrl();
  const [isPrinting, setPrinting] = useState(false);

  const download = (type: ReportFileType, label: string) => (
    <Button
      variant="outlined"
      startIcon={<DownloadIcon />}
      href={downloadUrl(reportsApi.download, { params: { name }, query: { ...query, type, locale } })}
      download
      disabled={disabled}
    >
      {label}
    </Button>
  );

  return (
    <Stack direction="row" spacing={1}>
      {download('csv', t(reportFileWords.csv))}
      {download('xlsx', t(reportFileWords.excel))}
      <Button variant="outlined" startIcon={<PrintIcon />} disabled={disabled} onClick={() => setPrinting(true)}>
        {t(reportFileWords.print)}
      </Button>
      {isPrinting && <ReportPrintFrame name={name} query={query} onDone={() => setPrinting(false)} />}
    </Stack>
  );
};
