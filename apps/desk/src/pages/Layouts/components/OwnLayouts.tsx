import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import { IconButton, List, ListItem, ListItemButton, ListItemText, Typography } from '@mui/material';
import { type Layout, layoutsApi } from '@sfr/contract';
import { useState } from 'react';
import { Link } from 'react-router';

import { useOfficeAction } from '../../../api';
import { ConfirmDialog, Section } from '../../../components';
import { useT, useCan } from '../../../hooks';
import { describeLayout } from '../describeLayout';
import { layoutWords } from '../words';

export const OwnLayouts = ({ layouts }: { layouts: readonly Layout[] }) => {
  const t = useT();
  const can = useCan();
  const remove = useOfficeAction(layoutsApi.remove);
  const [removing, setRemoving] = useState<string | null>(null);

  return (
    <Section flush title={t(layoutWords.yours)} hint={t(layoutWords.yoursHint)}>
      {layouts.length === 0 ? (
        <Typography color="textSecondary" sx={{ p: 3, textAlign: 'center' }}>
          {t(layoutWords.none)}
        </Typography>
      ) : (
        <List disablePadding>
          {layouts.map((layout) => (
            <ListItem
              key={layout.name}
              disablePadding
              sx={{ borderTop: 1, borderColor: 'divider' }}
              secondaryAction={
                can(layoutsApi.remove) && (
                  <IconButton
                    aria-label={t(layoutWords.removeNamed, { name: layout.name })}
                    onClick={() => setRemoving(layout.name)}
                  >
                    <DeleteIcon />
                  </IconButton>
                )
              }
            >
              <ListItemButton component={Link} to={`?${new URLSearchParams({ layout: layout.name })}`}>
                <ListItemText primary={layout.name} secondary={describeLayout(layout, t)} />
              </ListItemButton>
            </ListItem>
          ))}
        </List>
      )}
      {removing !== null && (
        <ConfirmDialog
          danger
          title={t(layoutWords.removeTitle, { name: removing })}
          submitLabel={t(layoutWords.remove)}
          onConfirm={() => remove({ params: { name: removing } })}
          onClose={() => setRemoving(null)}
        >
          <Typography>{t(layoutWords.removeEffect)}</Typography>
        </ConfirmDialog>
      )}
    </Section>
  );
};
