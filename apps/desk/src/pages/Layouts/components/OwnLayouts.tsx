import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import { IconButton, List, ListItem, ListItemButton, ListItemText, Typography } from '@mui/material';
import { type Layout, layoutsApi } from '@sfr/contract';
import { useState } from 'react';
import { Link } from 'react-router';

import { useOfficeAction } from '../../../api';
import { ConfirmDialog, Section } from '../../../components';
import { describeLayout } from '../choices';

export const OwnLayouts = ({ layouts }: { layouts: readonly Layout[] }) => {
  const remove = useOfficeAction(layoutsApi.remove);
  const [removing, setRemoving] = useState<string | null>(null);

  return (
    <Section flush title="Your layouts" hint="Each is offered as a format in Export and in the export profile.">
      {layouts.length === 0 ? (
        <Typography color="textSecondary" sx={{ p: 3, textAlign: 'center' }}>
          There are none yet. Start from the closest format below.
        </Typography>
      ) : (
        <List disablePadding>
          {layouts.map((layout) => (
            <ListItem
              key={layout.name}
              disablePadding
              sx={{ borderTop: 1, borderColor: 'divider' }}
              secondaryAction={
                <IconButton aria-label={`Remove ${layout.name}`} onClick={() => setRemoving(layout.name)}>
                  <DeleteIcon />
                </IconButton>
              }
            >
              <ListItemButton component={Link} to={`?${new URLSearchParams({ layout: layout.name })}`}>
                <ListItemText primary={layout.name} secondary={describeLayout(layout)} />
              </ListItemButton>
            </ListItem>
          ))}
        </List>
      )}
      {removing !== null && (
        <ConfirmDialog
          danger
          title={`Remove ${removing}?`}
          submitLabel="Remove"
          onConfirm={() => remove({ params: { name: removing } })}
          onClose={() => setRemoving(null)}
        >
          <Typography>Batches that were made with it keep their files.</Typography>
        </ConfirmDialog>
      )}
    </Section>
  );
};
