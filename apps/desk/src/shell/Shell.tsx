import { Alert, Box, Toolbar } from '@mui/material';
import type { DeskSession } from '@sfr/contract';
import { useState } from 'react';
import { Outlet } from 'react-router';

import { CompanyContext, useT } from '../hooks';

import { NoticeBar } from './NoticeBar';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';
import { usePickedCompany } from './usePickedCompany';
import { shellWords } from './words';

export const Shell = ({ session }: { session: DeskSession }) => {
  const t = useT();
  const [company, pickCompany] = usePickedCompany(session.companies);
  const [isMenuOpen, setMenuOpen] = useState(false);

  return (
    <Box sx={{ display: 'flex' }}>
      <TopBar session={session} companyId={company?.id} onCompany={pickCompany} onMenu={() => setMenuOpen(true)} />
      <Sidebar isOpen={isMenuOpen} onClose={() => setMenuOpen(false)} />
      <Box component="main" sx={{ flex: 1, minWidth: 0, p: { xs: 2, md: 3 } }}>
        <Toolbar variant="dense" />
        {company ? (
          <CompanyContext key={company.id} value={company}>
            <Outlet />
          </CompanyContext>
        ) : (
          <Alert severity="info">{t(shellWords.noCompany)}</Alert>
        )}
      </Box>
      <NoticeBar />
    </Box>
  );
};
