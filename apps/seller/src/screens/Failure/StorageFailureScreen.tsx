import { selectStartProblem, start } from '@sfr/offline';

import { EmptyState, Frame, Text } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks';

export const StorageFailureScreen = () => {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectStartProblem);

  return (
    <Frame scroll>
      <EmptyState
        icon="database-alert-outline"
        tone="danger"
        title="Your saved data could not be opened"
        text={problem?.message}
        action={{ label: 'Try again', onPress: () => void dispatch(start()) }}
      >
        <Text variant="caption" align="center">
          Do not uninstall the app: that would erase orders that are not uploaded yet.
        </Text>
      </EmptyState>
    </Frame>
  );
};
