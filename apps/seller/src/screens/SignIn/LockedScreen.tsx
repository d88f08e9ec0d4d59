import { selectCompanies, selectLockedCompany, syncAll, tryLockedCompany } from '@sfr/offline';

import { Button, Column, Notice, ProblemNotice, Text, UnsentElsewhere } from '../../components';
import { useAppDispatch, useAppSelector, useT, useTask } from '../../hooks';

import { CompanyChoices } from './components/CompanyChoices';
import { SignOutButton } from './components/SignOutButton';
import { WelcomePage } from './components/WelcomePage';
import { signInWords } from './words';

export const LockedScreen = () => {
  const t = useT();
  const dispatch = useAppDispatch();
  const company = useAppSelector(selectLockedCompany);
  const hasOthers = useAppSelector((state) => selectCompanies(state).length > 0);
  const { run, busy, problem } = useTask();
  if (!company) return null;

  const checkAgain = () =>
    void run(
      () => dispatch(tryLockedCompany(company.id)),
      () => void dispatch(syncAll()),
    );

  return (
    <WelcomePage title={t(signInWords.locked)} text={t(signInWords.lockedText, { company: company.name })}>
      <Column gap="sm">
        <UnsentElsewhere />
        {problem?.code === 'session_expired' ? (
          <Notice tone="danger" text={t(signInWords.signInToCheck)} />
        ) : (
          <ProblemNotice problem={problem} />
        )}
        <Button label={t(signInWords.checkAgain)} busy={busy} onPress={checkAgain} />
      </Column>
      {hasOthers && (
        <Column gap="sm">
          <Text tone="muted">{t(signInWords.otherCompanies)}</Text>
          <CompanyChoices />
        </Column>
      )}
      <SignOutButton />
    </WelcomePage>
  );
};
