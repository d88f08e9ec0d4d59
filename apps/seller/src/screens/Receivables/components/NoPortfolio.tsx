import { EmptyState } from '../../../components';
import { useT } from '../../../hooks';
import { useRefreshDebts } from '../useRefreshDebts';
import { receivableWords } from '../words';

export const NoPortfolio = () => {
  const t = useT();
  const refresh = useRefreshDebts();
  return (
    <EmptyState
      icon="file-question-outline"
      tone="warning"
      title={t(receivableWords.noPortfolio)}
      text={t(receivableWords.noPortfolioHelp)}
      action={refresh}
    />
  );
};
