import { chooseCompany, selectCompanies } from '@sfr/offline';
import { StyleSheet } from 'react-native';

import { Card, Icon, ProblemNotice, Row, Text } from '../../../components';
import { useAppDispatch, useAppSelector, useTask } from '../../../hooks';

export const CompanyChoices = () => {
  const dispatch = useAppDispatch();
  const companies = useAppSelector(selectCompanies);
  const { run, problem } = useTask();

  return (
    <>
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
      <ProblemNotice problem={problem} />
    </>
  );
};

const styles = StyleSheet.create({
  company: { minHeight: 40 },
  name: { flex: 1 },
});
