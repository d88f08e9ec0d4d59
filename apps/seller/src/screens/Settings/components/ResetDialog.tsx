import { countOf } from '@sfr/domain';
import { resetCompanyData, selectCompany, selectPendingCounts, selectResetBlockers } from '@sfr/offline';

import { Dialog, Notice, ProblemNotice, useSnackbar } from '../../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useTask } from '../../../hooks';

export const ResetDialog = ({ onDismiss }: { onDismiss: () => void }) => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const company = useAppSelector(selectCompany);
  const blockers = useAppSelector(selectResetBlockers);
  const { drafts } = useAppSelector(selectPendingCounts);
  const { run, busy, problem } = useTask();

  const goToSync = () => {
    onDismiss();
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Sync' });
  };

  const finish = () => {
    showMessage(`The data of ${company.name} was erased from this phone`);
    goToSync();
  };

  if (blockers.length > 0) {
    return (
      <Dialog
        title="Reset is not possible yet"
        message="The office does not have this work. Upload or delete it first."
        confirm={{ label: 'Go to Sync', onPress: goToSync }}
        onDismiss={onDismiss}
      >
        <Notice tone="warning" text={blockers.join('\n')} />
      </Dialog>
    );
  }

  return (
    <Dialog
      title="Reset company data?"
      message={`This erases the downloads and sent orders of ${company.name} from this phone. The office keeps its copy.`}
      confirm={{
        label: 'Reset',
        tone: 'danger',
        busy,
        onPress: () => void run(() => dispatch(resetCompanyData()), finish),
      }}
      onDismiss={onDismiss}
    >
      {drafts > 0 && <Notice tone="warning" text={`${countOf(drafts, 'draft')} will be lost.`} />}
      <ProblemNotice problem={problem} />
    </Dialog>
  );
};
