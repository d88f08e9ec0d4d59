import { Box, Card, CardActionArea, Typography } from '@mui/material';
import type { Layout } from '@sfr/contract';
import { formatLabel } from '@sfr/exchange/portable';
import { Link } from 'react-router';

import { Section } from '../../../components';
import { useT } from '../../../hooks';
import { describeLayout } from '../describeLayout';
import { layoutWords } from '../words';

export const StartingPoints = ({ title, layouts }: { title: string; layouts: readonly Layout[] }) => {
  const t = useT();
  return (
    <Section title={title} hint={t(layoutWords.startHint)}>
      <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(210px, 1fr))', gap: 1.5 }}>
        {layouts.map((layout) => (
          <Card key={layout.name}>
            <CardActionArea
              component={Link}
              to={`?from=${layout.name}&kind=${layout.kind}`}
              sx={{ p: 2, height: '100%' }}
            >
              <Typography variant="h3" color="primary">
                {t(formatLabel(layout.basedOn))}
              </Typography>
              <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
                {describeLayout(layout, t)}
              </Typography>
            </CardActionArea>
          </Card>
        ))}
      </Box>
    </Section>
  );
};
