import AddIcon from '@mui/icons-material/Add';
import ImportIcon from '@mui/icons-material/UploadFileOutlined';
import { Alert, Button } from '@mui/material';
import { type ReasonEdit, type ReasonInput, type ReasonUse, visitsApi } from '@sfr/contract';
import { groupReasons, type ReasonGroup, renumberReasons } from '@sfr/domain';
import { useState } from 'react';
import { Link } from 'react-router';

import { useOfficeAction, useOfficeQuery } from '../../api';
import { Loaded, Page, Section } from '../../components';
import { useCan, useCompany, useNotify, useT } from '../../hooks';

import { Competitors } from './components/Competitors';
import { ReasonDialog } from './components/ReasonDialog';
import { ReasonsTable } from './components/ReasonsTable';
import { reasonPageWords } from './words';

export const ReasonsPage = () => {
  const t = useT();
  const notify = useNotify();
  const { language } = useCompany();
  const canChange = useCan()(visitsApi.changeReasons);
  const query = useOfficeQuery(visitsApi.reasons);
  const add = useOfficeAction(visitsApi.addReason);
  const changeReasons = useOfficeAction(visitsApi.changeReasons);
  const [editing, setEditing] = useState<ReasonUse | 'new' | null>(null);

  const change = (reasons: ReasonEdit[]) => changeReasons({ body: { reasons } });
  const save = async (reason: ReasonInput, edit: Partial<ReasonEdit>) => {
    await (editing === 'new' ? add({ body: reason }) : change([{ ...edit, code: reason.code }]));
    notify.success(t(reasonPageWords.saved, { name: reason.label }));
  };
  const reorder = (groups: ReasonGroup<ReasonUse>[]) => {
    const ordered = groups.flatMap((group) => group.reasons);
    const moves = renumberReasons(ordered)
      .map(({ code, position }, index) => ({ code, position, base: { position: ordered[index]?.position } }))
      .filter(({ position, base }) => position !== base.position);
    if (moves.length > 0) change(moves).catch(notify.failure);
  };
  const setActive = (reason: ReasonUse, active: boolean) =>
    void change([{ code: reason.code, active, base: { active: reason.active } }]).then(
      () =>
        notify.success(t(active ? reasonPageWords.offeredAgain : reasonPageWords.isRetired, { name: reason.label })),
      notify.failure,
    );
  const actions = { onEdit: setEditing, onSetActive: setActive };

  return (
    <Page
      title={t(reasonPageWords.title)}
      purpose={t(reasonPageWords.purpose)}
      actions={
        canChange && (
          <>
            <Button component={Link} to="/imports?kind=reasons" variant="outlined" startIcon={<ImportIcon />}>
              {t(reasonPageWords.importFile)}
            </Button>
            <Button variant="contained" startIcon={<AddIcon />} onClick={() => setEditing('new')}>
              {t(reasonPageWords.add)}
            </Button>
          </>
        )
      }
    >
      <Loaded query={query}>
        {(reasons) => {
          const offered = groupReasons(reasons, language);
          const retired = reasons.filter((reason) => !reason.active);
          return (
            <>
              {offered.length === 0 ? (
                <Alert severity="warning">{t(reasonPageWords.noneOffered)}</Alert>
              ) : (
                <Section title={t(reasonPageWords.offered)} hint={t(reasonPageWords.offeredHint)} flush>
                  <ReasonsTable
                    label={t(reasonPageWords.offeredTable)}
                    groups={offered}
                    onReorder={reorder}
                    {...actions}
                  />
                </Section>
              )}
              {retired.length > 0 && (
                <Section title={t(reasonPageWords.retired)} hint={t(reasonPageWords.retiredHint)} flush>
                  <ReasonsTable
                    label={t(reasonPageWords.retiredTable)}
                    groups={[{ category: '', reasons: retired }]}
                    {...actions}
                  />
                </Section>
              )}
              {editing && (
                <ReasonDialog
                  reason={editing === 'new' ? null : editing}
                  reasons={reasons}
                  onSave={save}
                  onClose={() => setEditing(null)}
                />
              )}
            </>
          );
        }}
      </Loaded>
      <Competitors />
    </Page>
  );
};
