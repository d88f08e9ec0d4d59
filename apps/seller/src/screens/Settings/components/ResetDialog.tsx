import { resetCompanyData, selectCompany, selectResetBlockers, selectResetLosses } from '@sfr/offline';

import { Dialog, Notice, ProblemNotice, useSnackbar } from '../../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useTask, useT } from '../../../hooks';
import { settingsWords } from '../words';

export const ResetDialog = ({ onDismiss }: { onDismiss: () => void }) => {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const company = useAppSelector(selectCompany);
  const blockers = useAppSelector(selectResetBlockers);
  const losses = useAppSelector(selectResetLosses);
  const { run, busy, problem } = useTask();

  const goToSync = () => {
    onDismiss();
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Sync' });
  };

  const finish = () => {
    showMessage(t(settingsWords.resetDone, { company: company.name }));
    goToSync();
  };

  if (blockers.length > 0) {
    return (
      <Dialog
        title={t(settingsWords.resetBlocked)}
        message={t(settingsWords.resetBlockedAdvice)}
        confirm={{ label: t(settingsWords.goToSync), onPress: goToSync }}
        onDismiss={onDismiss}
      >
        <Notice tone="warning" text={blockers.map((work) => t(work)).join('\n')} />
      </Dialog>
    );
  }

  return (
    <Dialog
      title={t(settingsWords.resetQuestion)}
      message={t(settingsWords.resetAdvice, { company: company.name })}
      confirm={{
        label: t(settingsWords.resetNow),
        tone: 'danger',
        busy,
        onPress: () => void run(() => dispatch(resetCompanyData()), finish),
      }}
      onDismiss={onDismiss}
    >
      {losses.length > 0 && (
        <Notice tone="warning" text={t(settingsWords.resetLoses, { work: losses.map((work) => t(work)).join(', ') })} />
      )}
      <ProblemNotice problem={problem} />
    </Dialog>
  );
};
