import { selectStartProblem, start } from '@sfr/offline';

import { EmptyState, Frame, Text } from '../../components';
import { useAppDispatch, useAppSelector, useT } from '../../hooks';

import { failureWords } from './words';

export const StorageFailureScreen = () => {
  const t = useT();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectStartProblem);

  return (
    <Frame scroll>
      <EmptyState
        icon="database-alert-outline"
        tone="danger"
        title={t(failureWords.unopened)}
        text={problem ? t(problem) : undefined}
        action={{ label: t(failureWords.tryAgain), onPress: () => void dispatch(start()) }}
      >
        <Text variant="caption" align="center">
          {t(failureWords.doNotUninstall)}
        </Text>
      </EmptyState>
    </Frame>
  );
};
