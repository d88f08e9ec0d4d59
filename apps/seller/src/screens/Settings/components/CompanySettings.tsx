import { chooseCompany, selectActiveCompanyId, selectCompanies } from '@sfr/offline';
import { View } from 'react-native';

import { Group, Icon, ListRow, ProblemNotice } from '../../../components';
import { useAppDispatch, useAppSelector, useTask } from '../../../hooks';

export const CompanySettings = () => {
  const dispatch = useAppDispatch();
  const companies = useAppSelector(selectCompanies);
  const activeId = useAppSelector(selectActiveCompanyId);
  const { run, problem } = useTask();

  const switchTo = (id: string) => {
    if (id !== activeId) void run(() => dispatch(chooseCompany(id)));
  };

  return (
    <Group title="Company" note={companies.length > 1 ? 'Unsent orders stay with their company' : undefined}>
      <View role="radiogroup" aria-label="Company">
        {companies.map(({ id, name }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === activeId}
            mark={{ icon: 'domain', tone: id === activeId ? 'mark' : 'muted' }}
            title={name}
            right={<Icon name={id === activeId ? 'radiobox-marked' : 'radiobox-blank'} />}
            onPress={() => switchTo(id)}
          />
        ))}
      </View>
      <ProblemNotice problem={problem} />
    </Group>
  );
};
