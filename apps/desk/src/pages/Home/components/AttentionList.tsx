import AttentionIcon from '@mui/icons-material/ErrorOutlineOutlined';
import { List, Typography } from '@mui/material';
import type { CompanyOverview } from '@sfr/contract';
import { type Day, daysBetween, type Formats, FRESH_DAYS } from '@sfr/domain';
import { type Translator } from '@sfr/messages';

import { Section } from '../../../components';
import { useFormats, useT, useToday } from '../../../hooks';
import { homeWords } from '../words';

import { collectionTasksOf } from './collectionTasksOf';
import { type Task, TaskRow } from './TaskRow';

const UNBILLED_BATCHES_SHOWN = 3;

const tasksOf = (overview: CompanyOverview, today: Day, formats: Formats, t: Translator): Task[] => {
  const { undeliveredBatches, waiting, held, portfolioAsOf, unsyncedSellers, missingSellers, newCustomers } = overview;
  const portfolioAge = portfolioAsOf ? daysBetween(portfolioAsOf, today) : 0;
  const lastSyncs = unsyncedSellers.map(
    ({ name, lastSyncAt }) => `${name}: ${lastSyncAt ? formats.moment(lastSyncAt) : t(homeWords.never)}`,
  );

  return [
    undeliveredBatches > 0 && {
      title: t(homeWords.undelivered, { count: undeliveredBatches }),
      detail: t(homeWords.undeliveredDetail),
      action: t(homeWords.download),
      to: '/export',
    },
    ...overview.unbilledBatches
      .map(({ batch, deliveredOn }) => ({
        title: t(homeWords.unbilledBatch, { batch: String(batch) }),
        detail: t(homeWords.unbilledBatchDetail, { day: deliveredOn }),
        action: t(homeWords.review),
        to: `/orders?batch=${batch}`,
      }))
      .slice(-UNBILLED_BATCHES_SHOWN),
    waiting.orders > 0 && {
      title: t(homeWords.waitingOrders, { count: waiting.orders }),
      detail: t(homeWords.withTax, { total: waiting.total }),
      action: t(homeWords.export),
      to: '/export',
    },
    held.orders > 0 && {
      title: t(homeWords.held, { count: held.orders }),
      detail: t(homeWords.heldDetail, { total: held.total }),
      action: t(homeWords.review),
      to: '/orders?state=held',
    },
    ...collectionTasksOf(overview.collections, t),
    portfolioAge > FRESH_DAYS && {
      title: t(homeWords.oldPortfolio, { days: portfolioAge }),
      detail: t(homeWords.oldPortfolioDetail),
      action: t(homeWords.importPortfolio),
      to: '/imports?kind=portfolio',
    },
    unsyncedSellers.length > 0 && {
      title: t(homeWords.unsynced, { count: unsyncedSellers.length }),
      detail: lastSyncs.join(' · '),
      action: t(homeWords.seeSellers),
      to: '/sellers',
    },
    missingSellers.length > 0 && {
      title: t(homeWords.missingSellers, { count: missingSellers.length }),
      detail: t(homeWords.missingSellersDetail, { codes: missingSellers }),
      action: t(homeWords.seeSellers),
      to: '/sellers',
    },
    overview.openTasks > 0 && {
      title: t(homeWords.openTasks, { count: overview.openTasks }),
      detail: t(homeWords.openTasksDetail),
      action: t(homeWords.seeTasks),
      to: '/tasks',
    },
    newCustomers > 0 && {
      title: t(homeWords.newCustomers, { count: newCustomers }),
      detail: t(homeWords.newCustomersDetail),
      action: t(homeWords.seeCustomers),
      to: '/data/customers',
    },
  ].filter((task) => task !== false);
};

export const AttentionList = ({ overview }: { overview: CompanyOverview }) => {
  const t = useT();
  const tasks = tasksOf(overview, useToday(), useFormats(), t);
  return (
    <Section flush={tasks.length > 0} title={t(homeWords.attention)}>
      {tasks.length === 0 ? (
        <Typography color="textSecondary">{t(homeWords.nothing)}</Typography>
      ) : (
        <List disablePadding>
          {tasks.map((task) => (
            <TaskRow key={task.title} {...task} icon={<AttentionIcon color="warning" />} />
          ))}
        </List>
      )}
    </Section>
  );
};
