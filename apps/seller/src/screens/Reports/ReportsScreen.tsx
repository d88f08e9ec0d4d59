import {
  dailySummaryTable,
  type DayRange,
  LOCAL_SALES_GROUPINGS,
  type LocalSalesGrouping,
  salesOfOrders,
  salesTable,
} from '@sfr/domain';
import { reportPage } from '@sfr/exchange/portable';
import { groupingWords, reportWords, type Translator } from '@sfr/messages';
import { selectCompany, selectConfirmedOrders, selectDailySummaries, selectWasPurged } from '@sfr/offline';
import { useMemo, useState } from 'react';

import { Column, EmptyState, Figure, List, Notice, Row, Screen, Segments } from '../../components';
import { useAppSelector, useFormats, useToday, useT } from '../../hooks';
import { usePrinting } from '../../printing';

import { DailySummary } from './components/DailySummary';
import { type Period, PeriodChoice, rangeOf } from './components/PeriodChoice';
import { SalesLine } from './components/SalesLine';
import { ShareDialog } from './components/ShareDialog';
import { reportScreenWords } from './words';

export const ReportsScreen = () => {
  const formats = useFormats();
  const t = useT();
  const today = useToday();
  const { print } = usePrinting();
  const [period, setPeriod] = useState<Period>('today');
  const [by, setBy] = useState<LocalSalesGrouping>('product');
  const [withSummary, setWithSummary] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  const range: DayRange = useMemo(() => rangeOf(period, today), [period, today]);
  const companyName = useAppSelector((state) => selectCompany(state).name);
  const orders = useAppSelector(selectConfirmedOrders);
  const summaries = useAppSelector((state) => (withSummary ? selectDailySummaries(state, range) : null));
  const wasPurged = useAppSelector((state) => selectWasPurged(state, range));
  const sales = useMemo(() => salesOfOrders(orders, range, by), [orders, range, by]);
  const { totals } = sales;

  const tablesOnScreen = (reader: Translator) => {
    const tables = [
      salesTable(sales, range, by, reader),
      ...(summaries ? [dailySummaryTable(summaries, range, reader)] : []),
    ];
    return wasPurged
      ? tables.map((table) => ({ ...table, subtitle: `${table.subtitle}. ${reader(reportScreenWords.purged)}` }))
      : tables;
  };

  return (
    <Screen
      title={t(reportScreenWords.title)}
      subtitle={t(reportScreenWords.subtitle)}
      actions={[
        {
          icon: 'printer-outline',
          label: t(reportScreenWords.print),
          onPress: () => void print(reportPage(tablesOnScreen(t), companyName, formats, t.language)),
        },
        { icon: 'share-variant-outline', label: t(reportScreenWords.share), onPress: () => setIsSharing(true) },
      ]}
      top={<PeriodChoice period={period} today={today} onChange={setPeriod} />}
      footer={
        <Row spread wrap>
          <Figure grow label={t(reportWords.quantity)} value={formats.number(totals.qty)} />
          <Figure grow label={t(reportWords.net)} value={formats.money(totals.net)} align="right" />
          <Figure grow label={t(reportWords.tax)} value={formats.money(totals.tax)} align="right" />
          <Figure grow label={t(reportWords.amount)} value={formats.money(totals.amount)} align="right" total />
        </Row>
      }
    >
      <List
        items={sales.rows}
        keyOf={(row) => row.key}
        resetKey={`${range.from} ${range.to}`}
        renderItem={(row) => <SalesLine row={row} by={by} />}
        header={
          <>
            {wasPurged && (
              <Column padded>
                <Notice tone="warning" text={t(reportScreenWords.purged)} />
              </Column>
            )}
            <DailySummary days={summaries} onToggle={setWithSummary} />
            <Segments
              label={t(reportScreenWords.groupBy)}
              options={LOCAL_SALES_GROUPINGS.map((value) => ({ value, label: t(groupingWords[value]) }))}
              value={by}
              onChange={setBy}
            />
          </>
        }
        empty={
          <EmptyState
            icon="chart-box-outline"
            title={t(reportScreenWords.empty)}
            text={t(reportScreenWords.emptyAdvice)}
          />
        }
      />
      {isSharing && <ShareDialog tablesFor={tablesOnScreen} range={range} onDismiss={() => setIsSharing(false)} />}
    </Screen>
  );
};
