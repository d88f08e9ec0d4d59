import { Button, EmptyState, Frame } from '../../components';
import { useT } from '../../hooks';

import { failureWords } from './words';

interface Props {
  onRetry: () => void;
  onBack?: () => void;
}

export const CrashScreen = ({ onRetry, onBack }: Props) => {
  const t = useT();
  return (
    <Frame scroll>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t(failureWords.crashed)}
        text={t(failureWords.workIsSaved)}
        action={{ label: t(failureWords.tryAgain), onPress: onRetry }}
      >
        {onBack && <Button mode="outlined" label={t(failureWords.goBack)} onPress={onBack} />}
      </EmptyState>
    </Frame>
  );
};
