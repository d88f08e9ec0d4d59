import { companyApi } from '@sfr/contract';

import { useOfficeQuery } from '../../api';
import { Loaded, Page, Stat, StatRow } from '../../components';
import { useCompany, useFormats, useT, useToday } from '../../hooks';

import { AttentionList } from './components/AttentionList';
import { ImportWarnings } from './components/ImportWarnings';
import { LastBackup } from './components/LastBackup';
import { SetupList } from './components/SetupList';
import { WaitingEdits } from './components/WaitingEdits';
import { homeWords } from './words';

export const HomePage = () => {
  const t = useT();
  const overview = useOfficeQuery(companyApi.overview);
  const formats = useFormats();

  return (
    <Page title={useCompany().name} purpose={formats.longDay(useToday())}>
      <Loaded query={overview}>
        {(answer) => (
          <>
            <ImportWarnings overview={answer} />
            <SetupList loaded={answer.loaded} />
            {answer.loaded.sellers && (
              <>
                <StatRow>
                  <Stat
                    label={t(homeWords.soldToday)}
                    value={formats.money(answer.today.total)}
                    hint={t(homeWords.uploaded, { count: answer.today.orders })}
                  />
                  <Stat
                    label={t(homeWords.waiting)}
                    value={formats.money(answer.waiting.total)}
                    hint={t(homeWords.orders, { count: answer.waiting.orders })}
                  />
                  <Stat
                    label={t(homeWords.portfolioAsOf)}
                    value={answer.portfolioAsOf ? formats.day(answer.portfolioAsOf) : t(homeWords.notLoaded)}
                    hint={t(homeWords.portfolioHint)}
                  />
                </StatRow>
                <WaitingEdits />
                <AttentionList overview={answer} />
              </>
            )}
          </>
        )}
      </Loaded>
      <LastBackup />
    </Page>
  );
};
