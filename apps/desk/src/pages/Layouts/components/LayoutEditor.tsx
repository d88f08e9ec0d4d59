import { Button } from '@mui/material';
import { type Layout, layoutsApi } from '@sfr/contract';
import { formatLabel } from '@sfr/exchange/portable';
import { Link, useNavigate } from 'react-router';

import { useOfficeAction } from '../../../api';
import { LeaveGuard, FormFailure, OfficeForm, Page, SubmitButton } from '../../../components';
import { useNotify, useT, useCan } from '../../../hooks';
import { layoutOf, type LayoutValues, validateLayout, valuesOf } from '../layoutForm';
import { layoutWords } from '../words';

import { ColumnsEditor } from './ColumnsEditor';
import { FileSettings } from './FileSettings';
import { LayoutPreview } from './LayoutPreview';

interface Props {
  initial: Layout;
  /** Left out for a new layout. */
  savedName?: string;
}

export const LayoutEditor = ({ initial, savedName }: Props) => {
  const t = useT();
  const can = useCan();
  const create = useOfficeAction(layoutsApi.create);
  const change = useOfficeAction(layoutsApi.change);
  const notify = useNotify();
  const navigate = useNavigate();

  const save = async (values: LayoutValues, edit: Partial<Layout>) => {
    const { name } = await (savedName
      ? change({ params: { name: savedName }, body: edit })
      : create({ body: layoutOf(values) }));
    notify.success(t(layoutWords.saved, { name }));
    await navigate('/layouts');
  };

  return (
    <OfficeForm initialValues={valuesOf(initial)} toFields={layoutOf} validate={validateLayout} onSubmit={save}>
      <Page
        title={savedName ?? t(layoutWords.newLayout)}
        purpose={t(layoutWords.basedOn, { format: formatLabel(initial.basedOn) })}
        actions={
          <>
            <Button component={Link} to="/layouts">
              {t(layoutWords.cancel)}
            </Button>
            {can(layoutsApi.change) && <SubmitButton>{t(layoutWords.save)}</SubmitButton>}
          </>
        }
      >
        <FormFailure />
        <FileSettings />
        <ColumnsEditor />
        <LayoutPreview />
      </Page>
      <LeaveGuard />
    </OfficeForm>
  );
};
