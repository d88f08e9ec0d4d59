import DoneIcon from '@mui/icons-material/CheckCircle';
import OpenIcon from '@mui/icons-material/RadioButtonUnchecked';
import { List } from '@mui/material';
import type { CompanyOverview } from '@sfr/contract';
import { kindWords, type Wording } from '@sfr/messages';

import { Section } from '../../../components';
import { useT } from '../../../hooks';
import { homeWords } from '../words';

import { TaskRow } from './TaskRow';

type Loaded = CompanyOverview['loaded'];

const STEPS: { kind: keyof Loaded; title: Wording; detail: Wording; action: Wording }[] = [
  { kind: 'customers', title: kindWords.customers, detail: homeWords.customersStep, action: homeWords.importCustomers },
  { kind: 'products', title: kindWords.products, detail: homeWords.productsStep, action: homeWords.importProducts },
  { kind: 'prices', title: kindWords.prices, detail: homeWords.pricesStep, action: homeWords.importPrices },
  { kind: 'sellers', title: homeWords.sellers, detail: homeWords.sellersStep, action: homeWords.addSeller },
  { kind: 'routes', title: kindWords.routes, detail: homeWords.routesStep, action: homeWords.importRoutes },
  { kind: 'portfolio', title: kindWords.portfolio, detail: homeWords.portfolioStep, action: homeWords.importPortfolio },
];

export const SetupList = ({ loaded }: { loaded: Loaded }) => {
  const t = useT();
  const doneCount = STEPS.filter(({ kind }) => loaded[kind]).length;
  if (doneCount === STEPS.length) return null;

  return (
    <Section flush title={t(homeWords.setUp)} hint={t(homeWords.stepsDone, { done: doneCount, all: STEPS.length })}>
      <List disablePadding>
        {STEPS.map(({ kind, title, detail, action }) => (
          <TaskRow
            key={kind}
            title={t(title)}
            detail={t(detail)}
            action={t(action)}
            to={kind === 'sellers' ? '/sellers' : `/imports?kind=${kind}`}
            isDone={loaded[kind]}
            icon={
              loaded[kind] ? (
                <DoneIcon color="success" titleAccess={t(homeWords.done)} />
              ) : (
                <OpenIcon titleAccess={t(homeWords.toDo)} />
              )
            }
          />
        ))}
      </List>
    </Section>
  );
};
