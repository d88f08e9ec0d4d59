import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import PrintIcon from '@mui/icons-material/PrintOutlined';
import { Button, Stack } from '@mui/material';
import { type ReportFileType, type ReportQuery, reportsApi } from '@sfr/contract';
import { useState } from 'react';

import { useDownloadUrl } from '../../api';

import { ReportPrintFrame } from './components/ReportPrintFrame';

interface Props {
  name: string;
  query: ReportQuery;
}

/** Takes a report away as CSV, as a workbook or on paper. */
export const ReportExportButtons = ({ name, query }: Props) => {
  const downloadUrl = useDownloadUrl();
  const [isPrinting, setPrinting] = useState(false);

  const download = (type: ReportFileType, label: string) => (
    <Button
      variant="outlined"
      startIcon={<DownloadIcon />}
      href={downloadUrl(reportsApi.download, { params: { name }, query: { ...query, type } })}
      download
    >
      {label}
    </Button>
  );

  return (
    <Stack direction="row" spacing={1}>
      {download('csv', 'CSV')}
      {download('xlsx', 'Excel')}
      <Button variant="outlined" startIcon={<PrintIcon />} onClick={() => setPrinting(true)}>
        Print
      </Button>
      {isPrinting && <ReportPrintFrame name={name} query={query} onDone={() => setPrinting(false)} />}
    </Stack>
  );
};
