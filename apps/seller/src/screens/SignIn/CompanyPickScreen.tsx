import { chooseCompany, selectCompanies } from '@sfr/offline';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Notice, ProblemNotice, Row, Text } from '../../components';
import { useAppDispatch, useAppSelector, useTask, useT } from '../../hooks';

import { SignOutButton } from './components/SignOutButton';
import { WelcomePage } from './components/WelcomePage';
import { signInWords } from './words';

export const CompanyPickScreen = () => {
  const t = useT();
  const dispatch = useAppDispatch();
  const companies = useAppSelector(selectCompanies);
  const { run, problem } = useTask();

  return (
    <WelcomePage title={t(signInWords.chooseCompany)} text={t(signInWords.switchLater)}>
      <Column gap="sm">
        {companies.map(({ id, name }) => (
          <Card key={id} onPress={() => void run(() => dispatch(chooseCompany(id)))}>
            <Row style={styles.company}>
              <Text variant="name" style={styles.name}>
                {name}
              </Text>
              <Icon name="chevron-right" />
            </Row>
          </Card>
        ))}
        {companies.length === 0 && <Notice tone="warning" text={t(signInWords.noCompany)} />}
        <ProblemNotice problem={problem} />
      </Column>
      <SignOutButton />
    </WelcomePage>
  );
};

const styles = StyleSheet.create({
  company: { minHeight: 40 },
  name: { flex: 1 },
});
