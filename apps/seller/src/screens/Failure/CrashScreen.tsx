import { Button, EmptyState, Frame } from '../../components';

interface Props {
  onRetry: () => void;
  onBack?: () => void;
}

export const CrashScreen = ({ onRetry, onBack }: Props) => (
  <Frame scroll>
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This screen could not be shown"
      text="Your orders and visits are saved on this phone."
      action={{ label: 'Try again', onPress: onRetry }}
    >
      {onBack && <Button mode="outlined" label="Go back" onPress={onBack} />}
    </EmptyState>
  </Frame>
);
