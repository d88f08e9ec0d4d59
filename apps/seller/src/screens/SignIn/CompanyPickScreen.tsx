import { selectCompanies } from '@sfr/offline';

import { Column, Notice, UnsentElsewhere } from '../../components';
import { useAppSelector, useT } from '../../hooks';

import { CompanyChoices } from './components/CompanyChoices';
import { SignOutButton } from './components/SignOutButton';
import { WelcomePage } from './components/WelcomePage';
import { signInWords } from './words';

export const CompanyPickScreen = () => {
  const t = useT();
  const hasNone = useAppSelector((state) => selectCompanies(state).length === 0);

  return (
    <WelcomePage title={t(signInWords.chooseCompany)} text={t(signInWords.switchLater)}>
      <Column gap="sm">
        <CompanyChoices />
        {hasNone && <Notice tone="warning" text={t(signInWords.noCompany)} />}
        <UnsentElsewhere />
      </Column>
      <SignOutButton />
    </WelcomePage>
  );
};
