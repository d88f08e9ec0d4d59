import AttentionIcon from '@mui/icons-material/ErrorOutlineOutlined';
import { List, Typography } from '@mui/material';
import type { CompanyOverview } from '@sfr/contract';
import { countOf, type Day, daysBetween, type Formats, FRESH_DAYS } from '@sfr/domain';

import { Section } from '../../../components';
import { useFormats, useToday } from '../../../hooks';

import { type Task, TaskRow } from './TaskRow';

const tasksOf = (overview: CompanyOverview, today: Day, formats: Formats): Task[] => {
  const { undeliveredBatches, waiting, held, portfolioAsOf, unsyncedSellers, missingSellers, newCustomers } = overview;
  const portfolioAge = portfolioAsOf ? daysBetween(portfolioAsOf, today) : 0;
  const lastSyncs = unsyncedSellers.map(
    ({ name, lastSyncAt }) => `${name}: ${lastSyncAt ? formats.moment(lastSyncAt) : 'never'}`,
  );

  return [
    undeliveredBatches > 0 && {
      title: `${countOf(undeliveredBatches, 'batch', 'batches')} never downloaded`,
      detail: 'Accounting does not have those orders yet.',
      action: 'Download',
      to: '/export',
    },
    waiting.orders > 0 && {
      title: `${countOf(waiting.orders, 'order')} waiting for export`,
      detail: `${formats.money(waiting.total)} with tax.`,
      action: 'Export',
      to: '/export',
    },
    held.orders > 0 && {
      title: `${countOf(held.orders, 'order')} on hold`,
      detail: `${formats.money(held.total)} stays out of every batch until you release or cancel it.`,
      action: 'Review',
      to: '/orders?state=held',
    },
    portfolioAge > FRESH_DAYS && {
      title: `The portfolio is ${portfolioAge} days old`,
      detail: 'Sellers may be asking for money that has been paid.',
      action: 'Import portfolio',
      to: '/imports?kind=portfolio',
    },
    unsyncedSellers.length > 0 && {
      title: `${countOf(unsyncedSellers.length, 'seller')} not synced since before yesterday`,
      detail: lastSyncs.join(' · '),
      action: 'See sellers',
      to: '/sellers',
    },
    missingSellers.length > 0 && {
      title: `Customers or routes name ${countOf(missingSellers.length, 'seller')} who cannot sign in`,
      detail: `Add or enable ${missingSellers.join(', ')}, or give their customers and routes to another seller.`,
      action: 'See sellers',
      to: '/sellers',
    },
    newCustomers > 0 && {
      title: `${countOf(newCustomers, 'new customer')} from sellers`,
      detail: 'They go to accounting with the next batch. Check them for duplicates first.',
      action: 'See customers',
      to: '/data/customers',
    },
  ].filter((task) => task !== false);
};

export const AttentionList = ({ overview }: { overview: CompanyOverview }) => {
  const tasks = tasksOf(overview, useToday(), useFormats());
  return (
    <Section flush={tasks.length > 0} title="Needs attention">
      {tasks.length === 0 ? (
        <Typography color="textSecondary">Nothing. Every order has gone to accounting.</Typography>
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
