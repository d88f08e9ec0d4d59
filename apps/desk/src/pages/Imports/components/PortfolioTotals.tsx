import type { PortfolioImportSummary } from '@sfr/contract';
import { subtractAmounts } from '@sfr/domain';

import { Stat, StatRow } from '../../../components';
import { useFormats, useT } from '../../../hooks';

import { portfolioWords } from './portfolioWords';

export const PortfolioTotals = ({ summary, isComplete }: { summary: PortfolioImportSummary; isComplete: boolean }) => {
  const { totalRead, fileTotal, ignored, parked, total, previousTotal, asOf } = summary;
  const t = useT();
  const { money, day } = useFormats();
  const difference = subtractAmounts(fileTotal ?? totalRead, totalRead);
  const leftOut = [
    ignored !== 0 && t(portfolioWords.ignored, { amount: ignored }),
    parked !== 0 && t(portfolioWords.parked, { amount: parked }),
  ];

  return (
    <StatRow>
      <Stat label={t(portfolioWords.totalRead)} value={money(totalRead)} hint={leftOut.filter(Boolean).join(' · ')} />
      {fileTotal === null ? (
        <Stat label={t(portfolioWords.fileTotal)} value="–" hint={t(portfolioWords.noFileTotal)} />
      ) : (
        <Stat
          label={t(portfolioWords.fileTotal)}
          value={money(fileTotal)}
          tone={difference === 0 ? 'success' : 'error'}
          hint={
            difference === 0 ? t(portfolioWords.agrees) : t(portfolioWords.differs, { amount: Math.abs(difference) })
          }
        />
      )}
      <Stat
        label={t(portfolioWords.after)}
        value={isComplete ? money(total) : '–'}
        hint={previousTotal === null ? t(portfolioWords.noneLoaded) : t(portfolioWords.now, { amount: previousTotal })}
      />
      <Stat label={t(portfolioWords.asOf)} value={day(asOf)} />
    </StatRow>
  );
};
