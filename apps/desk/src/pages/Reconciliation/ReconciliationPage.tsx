import { ordersApi } from '@sfr/contract';
import { firstOfMonth } from '@sfr/domain';
import { reportWords } from '@sfr/messages';

import { useOfficeQuery } from '../../api';
import { FilterBar, Loaded, Page, PeriodFilters, ReportExportButtons } from '../../components';
import { useFilters, useToday, useT } from '../../hooks';
import { KindTabs, useBatchKind } from '../Batches/components/KindTabs';

import { OrderTables } from './components/OrderTables';
import { PaymentTables } from './components/PaymentTables';
import { reconcileWords } from './words';

export const ReconciliationPage = () => {
  const t = useT();
  const today = useToday();
  const [period, setPeriod] = useFilters({ from: firstOfMonth(today), to: today });
  const isOfOrders = useBatchKind() === 'orders';
  const orders = useOfficeQuery(ordersApi.reconcile, isOfOrders ? { query: period } : null);
  const payments = useOfficeQuery(ordersApi.reconcilePayments, isOfOrders ? null : { query: period });

  return (
    <Page
      title={t(reportWords.reconciliation)}
      purpose={t(isOfOrders ? reconcileWords.purpose : reconcileWords.paymentsPurpose)}
      actions={
        <ReportExportButtons
          name="reconciliation"
          query={{ ...period, by: isOfOrders ? 'state' : 'payment' }}
          disabled={!orders.data && !payments.data}
        />
      }
    >
      <KindTabs kept={period} />
      <FilterBar>
        <PeriodFilters openEnded {...period} onChange={setPeriod} />
      </FilterBar>
      {isOfOrders ? (
        <Loaded query={orders}>
          {(reconciliation) => <OrderTables reconciliation={reconciliation} period={period} />}
        </Loaded>
      ) : (
        <Loaded query={payments}>
          {(reconciliation) => <PaymentTables reconciliation={reconciliation} period={period} />}
        </Loaded>
      )}
    </Page>
  );
};
