import { Button, ListItem, ListItemIcon, ListItemText } from '@mui/material';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

export interface Task {
  title: string;
  detail: string;
  action: string;
  to: string;
}

export const TaskRow = ({
  title,
  detail,
  action,
  to,
  icon,
  isDone = false,
}: Task & { icon: ReactNode; isDone?: boolean }) => (
  <ListItem sx={{ gap: 2, borderTop: 1, borderColor: 'divider' }}>
    <ListItemIcon sx={{ minWidth: 0 }}>{icon}</ListItemIcon>
    <ListItemText primary={title} secondary={detail} />
    {!isDone && (
      <Button variant="outlined" component={Link} to={to} sx={{ flexShrink: 0 }}>
        {action}
      </Button>
    )}
  </ListItem>
);
