import { Box, Button, Chip, Typography } from '@mui/material';
import { competitorInputSchema, type ListedCompetitor, visitsApi } from '@sfr/contract';
import { columnWords } from '@sfr/messages';
import { useState } from 'react';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { CheckField, FormDialog, InputField, Loaded, Section, validateWith } from '../../../components';
import { useCan, useT } from '../../../hooks';
import { reasonPageWords } from '../words';

const CompetitorDialog = ({ competitor, onClose }: { competitor: ListedCompetitor | null; onClose: () => void }) => {
  const t = useT();
  const add = useOfficeAction(visitsApi.addCompetitor);
  const change = useOfficeAction(visitsApi.changeCompetitor);

  return (
    <FormDialog
      title={t(competitor ? reasonPageWords.editCompetitor : reasonPageWords.addCompetitor)}
      submitLabel={t(reasonPageWords.save)}
      initialValues={{ name: competitor?.name ?? '', active: competitor?.active ?? true }}
      validate={validateWith(competitorInputSchema)}
      onSubmit={({ name }, edit) =>
        competitor ? change({ params: { id: competitor.id }, body: edit }) : add({ body: { name } })
      }
      onClose={onClose}
    >
      <InputField name="name" label={t(columnWords.name)} autoFocus />
      {competitor && <CheckField name="active" label={t(reasonPageWords.competitorActive)} />}
    </FormDialog>
  );
};

export const Competitors = () => {
  const t = useT();
  const canChange = useCan()(visitsApi.changeCompetitor);
  const query = useOfficeQuery(visitsApi.competitors);
  const [editing, setEditing] = useState<ListedCompetitor | 'new' | null>(null);

  return (
    <Section
      title={t(reasonPageWords.competitors)}
      hint={t(reasonPageWords.competitorsHint)}
      actions={canChange && <Button onClick={() => setEditing('new')}>{t(reasonPageWords.addCompetitor)}</Button>}
    >
      <Loaded query={query}>
        {(competitors) => (
          <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1 }}>
            {competitors.length === 0 && (
              <Typography color="textSecondary">{t(reasonPageWords.noCompetitors)}</Typography>
            )}
            {competitors.map((competitor) => (
              <Chip
                key={competitor.id}
                size="medium"
                variant={competitor.active ? 'filled' : 'outlined'}
                label={
                  competitor.active ? competitor.name : t(reasonPageWords.retiredCompetitor, { name: competitor.name })
                }
                onClick={canChange ? () => setEditing(competitor) : undefined}
              />
            ))}
          </Box>
        )}
      </Loaded>
      {editing && <CompetitorDialog competitor={editing === 'new' ? null : editing} onClose={() => setEditing(null)} />}
    </Section>
  );
};
