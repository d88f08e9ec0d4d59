import { chooseCompany, selectCompanies } from '@sfr/offline';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Notice, ProblemNotice, Row, Text } from '../../components';
import { useAppDispatch, useAppSelector, useTask } from '../../hooks';

import { SignOutButton } from './components/SignOutButton';
import { WelcomePage } from './components/WelcomePage';

export const CompanyPickScreen = () => {
  const dispatch = useAppDispatch();
  const companies = useAppSelector(selectCompanies);
  const { run, problem } = useTask();

  return (
    <WelcomePage title="Choose a company" text="You can switch at any time in Settings.">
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
        {companies.length === 0 && (
          <Notice tone="warning" text="No company is linked to your access code. Ask your office to link one." />
        )}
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
