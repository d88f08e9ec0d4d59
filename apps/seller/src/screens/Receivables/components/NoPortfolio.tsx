import { EmptyState } from '../../../components';
import { useRefreshDebts } from '../useRefreshDebts';
import { NO_PORTFOLIO } from '../wording';

export const NoPortfolio = () => (
  <EmptyState
    icon="file-question-outline"
    tone="warning"
    title={NO_PORTFOLIO}
    text="Debts are unknown, which does not mean that nothing is owed. Ask the office to load them, then refresh."
    action={useRefreshDebts()}
  />
);
