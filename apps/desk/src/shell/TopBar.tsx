import AccountIcon from '@mui/icons-material/AccountCircleOutlined';
import MenuIcon from '@mui/icons-material/Menu';
import { AppBar, IconButton, ListSubheader, Menu, MenuItem, Select, Toolbar, Typography } from '@mui/material';
import { type DeskSession, sessionApi } from '@sfr/contract';
import { useState } from 'react';

import { useOfficeAction } from '../api';
import { PRODUCT_NAME } from '../components/Page';
import { useNotify, useT } from '../hooks';
import { ChangePasswordDialog } from '../pages/SignIn';

import { shellWords } from './words';

interface Props {
  session: DeskSession;
  companyId: string | undefined;
  onCompany: (id: string) => void;
  onMenu: () => void;
}

export const TopBar = ({ session, companyId = '', onCompany, onMenu }: Props) => {
  const t = useT();
  const [accountButton, setAccountButton] = useState<HTMLElement | null>(null);
  const [isChangingPassword, setChangingPassword] = useState(false);
  const signOut = useOfficeAction(sessionApi.signOut);
  const notify = useNotify();

  return (
    <AppBar elevation={0} sx={{ zIndex: (theme) => theme.zIndex.drawer + 1, displayPrint: 'none' }}>
      <Toolbar variant="dense" sx={{ gap: 1 }}>
        <IconButton
          color="inherit"
          edge="start"
          aria-label={t(shellWords.menu)}
          onClick={onMenu}
          sx={{ display: { md: 'none' } }}
        >
          <MenuIcon />
        </IconButton>
        <Typography noWrap sx={{ flex: 1, fontWeight: 500 }}>
          {PRODUCT_NAME}
        </Typography>
        <Select
          variant="standard"
          disableUnderline
          value={companyId}
          onChange={(event) => onCompany(event.target.value)}
          inputProps={{ 'aria-label': t(shellWords.company) }}
          sx={{ color: 'inherit', maxWidth: '45%', '& svg': { color: 'inherit' } }}
        >
          {session.companies.map(({ id, name }) => (
            <MenuItem key={id} value={id}>
              {name}
            </MenuItem>
          ))}
        </Select>
        <IconButton
          color="inherit"
          edge="end"
          aria-label={t(shellWords.account)}
          onClick={(event) => setAccountButton(event.currentTarget)}
        >
          <AccountIcon />
        </IconButton>
        <Menu
          open={accountButton !== null}
          anchorEl={accountButton}
          onClose={() => setAccountButton(null)}
          onClick={() => setAccountButton(null)}
        >
          <ListSubheader>{session.email}</ListSubheader>
          <MenuItem onClick={() => setChangingPassword(true)}>{t(shellWords.changePassword)}</MenuItem>
          {/* A reload leaves none of this user's figures in memory for the next. */}
          <MenuItem onClick={() => signOut().then(() => window.location.reload(), notify.failure)}>
            {t(shellWords.signOut)}
          </MenuItem>
        </Menu>
      </Toolbar>
      {isChangingPassword && <ChangePasswordDialog onClose={() => setChangingPassword(false)} />}
    </AppBar>
  );
};
