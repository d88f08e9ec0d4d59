import type { NonSaleReason, ReasonGroup } from '@sfr/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState, List, SectionTitle } from '../../../components';
import { useT } from '../../../hooks';
import { noSaleWords } from '../words';

import { ReasonRow } from './ReasonRow';

interface Props {
  groups: ReasonGroup[];
  search: string;
  currentId: string | null;
  header: ReactElement | null;
  onChoose: (reason: NonSaleReason) => void;
}

export const ReasonList = ({ groups, search, currentId, header, onChoose }: Props) => {
  const t = useT();

  return (
    <List
      items={groups}
      keyOf={(group) => group.category}
      resetKey={search}
      header={header}
      empty={<EmptyState icon="magnify" title={t(noSaleWords.noMatch)} text={t(noSaleWords.noMatchAdvice)} />}
      renderItem={({ category, reasons }) => (
        <View>
          <SectionTitle title={category} />
          {reasons.map((reason) => (
            <ReasonRow
              key={reason.id}
              reason={reason}
              isCurrent={reason.id === currentId}
              onPress={() => onChoose(reason)}
            />
          ))}
        </View>
      )}
    />
  );
};
