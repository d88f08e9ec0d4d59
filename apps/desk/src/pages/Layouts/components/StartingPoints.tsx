import { Box, Card, CardActionArea, Typography } from '@mui/material';
import type { Layout } from '@sfr/contract';
import { formatLabel } from '@sfr/exchange/portable';
import { Link } from 'react-router';

import { Section } from '../../../components';
import { describeLayout } from '../choices';

export const StartingPoints = ({ layouts }: { layouts: readonly Layout[] }) => (
  <Section title="Start a new layout" hint="You get a copy to change, which keeps that format's codes and checks.">
    <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(210px, 1fr))', gap: 1.5 }}>
      {layouts.map((layout) => (
        <Card key={layout.name}>
          <CardActionArea component={Link} to={`?from=${layout.name}`} sx={{ p: 2, height: '100%' }}>
            <Typography variant="h3" color="primary">
              {formatLabel(layout.basedOn)}
            </Typography>
            <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
              {describeLayout(layout)}
            </Typography>
          </CardActionArea>
        </Card>
      ))}
    </Box>
  </Section>
);
