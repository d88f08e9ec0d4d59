import {
  Box,
  Drawer,
  ListItemButton,
  ListItemIcon,
  ListItemText,
  Toolbar,
  Typography,
  useMediaQuery,
} from '@mui/material';
import { Link, matchPath, useLocation } from 'react-router';

import { useT } from '../hooks';

import { PAGE_GROUPS, PAGES } from './pages';
import { groupWords, shellWords } from './words';

const WIDTH = 216;

export const Sidebar = ({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) => {
  const t = useT();
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  const { pathname } = useLocation();

  return (
    <Drawer
      variant={isWide ? 'permanent' : 'temporary'}
      open={isOpen}
      onClose={onClose}
      slotProps={{ paper: { sx: { width: WIDTH } } }}
      sx={{ width: WIDTH, displayPrint: 'none' }}
    >
      <Toolbar variant="dense" />
      <Box component="nav" aria-label={t(shellWords.pages)} sx={{ p: 1 }}>
        {PAGE_GROUPS.map((group) => (
          <Box key={group} sx={{ mb: 1 }}>
            <Typography component="div" variant="overline" color="textSecondary" sx={{ px: 1.5 }}>
              {group && t(groupWords[group])}
            </Typography>
            {PAGES.filter((page) => page.group === group).map(({ path, link = path, title, icon: Icon }) => {
              const isCurrent = matchPath(path, pathname) !== null;
              return (
                <ListItemButton
                  key={path}
                  dense
                  component={Link}
                  to={link}
                  selected={isCurrent}
                  aria-current={isCurrent ? 'page' : undefined}
                  onClick={onClose}
                  sx={{ borderRadius: 1, px: 1.5, color: isCurrent ? 'primary.main' : undefined }}
                >
                  <ListItemIcon sx={{ minWidth: 34, color: isCurrent ? 'inherit' : undefined }}>
                    <Icon fontSize="small" />
                  </ListItemIcon>
                  <ListItemText primary={t(title)} />
                </ListItemButton>
              );
            })}
          </Box>
        ))}
      </Box>
    </Drawer>
  );
};
