import DoneIcon from '@mui/icons-material/CheckCircle';
import OpenIcon from '@mui/icons-material/RadioButtonUnchecked';
import { List } from '@mui/material';
import type { CompanyOverview } from '@sfr/contract';

import { Section } from '../../../components';

import { type Task, TaskRow } from './TaskRow';

type Loaded = CompanyOverview['loaded'];

const importStep = (kind: keyof Loaded, title: string, detail: string) => ({
  kind,
  title,
  detail,
  action: `Import ${kind}`,
  to: `/imports?kind=${kind}`,
});

const STEPS: (Task & { kind: keyof Loaded })[] = [
  importStep('customers', 'Customers', 'The customer list of your accounting system, as CSV or Excel.'),
  importStep('products', 'Products', 'The same file can carry their prices and stock.'),
  importStep('prices', 'Prices', 'A product with no price cannot be ordered.'),
  {
    kind: 'sellers',
    title: 'Sellers',
    detail: 'Each gets codes to sign in on the phone.',
    action: 'Add a seller',
    to: '/sellers',
  },
  importStep('routes', 'Routes', 'Without one, sellers pick customers from the list.'),
  importStep('portfolio', 'Portfolio', "Your accounting system's report of open invoices, as it saves it."),
];

export const SetupList = ({ loaded }: { loaded: Loaded }) => {
  const doneCount = STEPS.filter(({ kind }) => loaded[kind]).length;
  if (doneCount === STEPS.length) return null;

  return (
    <Section flush title="Get your sellers working" hint={`${doneCount} of ${STEPS.length} done`}>
      <List disablePadding>
        {STEPS.map(({ kind, ...task }) => (
          <TaskRow
            key={kind}
            {...task}
            isDone={loaded[kind]}
            icon={loaded[kind] ? <DoneIcon color="success" titleAccess="Done" /> : <OpenIcon titleAccess="To do" />}
          />
        ))}
      </List>
    </Section>
  );
};
