import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import PrintIcon from '@mui/icons-material/PrintOutlined';
import { Button, Stack } from '@mui/material';
import { type ReportFileType, type ReportQuery, reportsApi } from '@sfr/contract';
import { useState } from 'react';

import { useDownloadUrl } from '../api';

import { ReportPrintFrame } from './ReportPrintFrame';

interface Props {
  name: string;
  query: ReportQuery;
  /** While there are no figures to take. */
  disabled?: boolean;
}

/** Takes a report away as CSV, as a workbook or on paper. */
export const ReportExportButtons = ({ name, query, disabled }: Props) => {
  const downloadUrl = useDownloadUrl();
  const [isPrinting, setPrinting] = useState(false);

  const download = (type: ReportFileType, label: string) => (
    <Button
      variant="outlined"
      startIcon={<DownloadIcon />}
      href={downloadUrl(reportsApi.download, { params: { name }, query: { ...query, type } })}
      download
      disabled={disabled}
    >
      {label}
    </Button>
  );

  return (
    <Stack direction="row" spacing={1}>
      {download('csv', 'CSV')}
      {download('xlsx', 'Excel')}
      <Button variant="outlined" startIcon={<PrintIcon />} disabled={disabled} onClick={() => setPrinting(true)}>
        Print
      </Button>
      {isPrinting && <ReportPrintFrame name={name} query={query} onDone={() => setPrinting(false)} />}
    </Stack>
  );
};
