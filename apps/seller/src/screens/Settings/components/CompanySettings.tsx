import { chooseCompany, selectActiveCompanyId, selectCompanies } from '@sfr/offline';
import { View } from 'react-native';

import { Group, Icon, ListRow, ProblemNotice } from '../../../components';
import { useAppDispatch, useAppSelector, useTask, useT } from '../../../hooks';
import { settingsWords } from '../words';

export const CompanySettings = () => {
  const t = useT();
  const dispatch = useAppDispatch();
  const companies = useAppSelector(selectCompanies);
  const activeId = useAppSelector(selectActiveCompanyId);
  const { run, problem } = useTask();

  const switchTo = (id: string) => {
    if (id !== activeId) void run(() => dispatch(chooseCompany(id)));
  };

  return (
    <Group title={t(settingsWords.company)} note={companies.length > 1 ? t(settingsWords.companyNote) : undefined}>
      <View role="radiogroup" aria-label={t(settingsWords.company)}>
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
