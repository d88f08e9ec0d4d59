import type { PortfolioImportSummary } from '@sfr/contract';
import { subtractAmounts } from '@sfr/domain';

import { Stat, StatRow } from '../../../components';
import { useFormats } from '../../../hooks';

export const PortfolioTotals = ({ summary, isComplete }: { summary: PortfolioImportSummary; isComplete: boolean }) => {
  const { totalRead, fileTotal, ignored, total, previousTotal, asOf } = summary;
  const { money, day } = useFormats();
  const difference = subtractAmounts(fileTotal ?? totalRead, totalRead);

  return (
    <StatRow>
      <Stat label="Total read" value={money(totalRead)} hint={ignored !== 0 && `${money(ignored)} of it is ignored`} />
      {fileTotal === null ? (
        <Stat label="The file's own total" value="–" hint="The file gives none" />
      ) : (
        <Stat
          label="The file's own total"
          value={money(fileTotal)}
          tone={difference === 0 ? 'success' : 'error'}
          hint={difference === 0 ? 'Agrees' : `Differs by ${money(Math.abs(difference))}`}
        />
      )}
      <Stat
        label="Portfolio after this"
        value={isComplete ? money(total) : '–'}
        hint={previousTotal === null ? 'None is loaded now' : `Now ${money(previousTotal)}`}
      />
      <Stat label="As of" value={day(asOf)} />
    </StatRow>
  );
};
