import { companyApi } from '@sfr/contract';
import { countOf } from '@sfr/domain';

import { useOfficeQuery } from '../../api';
import { Loaded, Page, Stat, StatRow } from '../../components';
import { useCompany, useFormats, useToday } from '../../hooks';

import { AttentionList } from './components/AttentionList';
import { SetupList } from './components/SetupList';

export const HomePage = () => {
  const overview = useOfficeQuery(companyApi.overview);
  const formats = useFormats();

  return (
    <Page title={useCompany().name} purpose={formats.longDay(useToday())}>
      <Loaded query={overview}>
        {(answer) => (
          <>
            <SetupList loaded={answer.loaded} />
            {answer.loaded.sellers && (
              <>
                <StatRow>
                  <Stat
                    label="Sold today"
                    value={formats.money(answer.today.total)}
                    hint={`${countOf(answer.today.orders, 'order')} uploaded so far`}
                  />
                  <Stat
                    label="Waiting for export"
                    value={formats.money(answer.waiting.total)}
                    hint={countOf(answer.waiting.orders, 'order')}
                  />
                  <Stat
                    label="Portfolio as of"
                    value={answer.portfolioAsOf ? formats.day(answer.portfolioAsOf) : 'Not loaded'}
                    hint="The debts that sellers see"
                  />
                </StatRow>
                <AttentionList overview={answer} />
              </>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
};
