import { type Layout, layoutsApi } from '@sfr/contract';
import { useState } from 'react';
import { useSearchParams } from 'react-router';

import { useOfficeQuery } from '../../api';
import { Loaded, Page } from '../../components';
import { useT, useCan } from '../../hooks';

import { LayoutEditor } from './components/LayoutEditor';
import { OwnLayouts } from './components/OwnLayouts';
import { StartingPoints } from './components/StartingPoints';
import { layoutWords } from './words';

/** `?layout=` opens one of the company's own, and `?from=` starts a new one from a built-in format of that `kind`. */
export const LayoutsPage = () => {
  const t = useT();
  const can = useCan();
  const layouts = useOfficeQuery(layoutsApi.list);
  const [search] = useSearchParams();
  // What was typed stays open when a colleague renames or removes the layout.
  const [opened, setOpened] = useState<Layout>();
  const saved = [...(layouts.data?.own ?? []), opened].find((layout) => layout?.name === search.get('layout'));
  if (saved !== opened) setOpened(saved);
  const start = layouts.data?.[search.get('kind') === 'payments' ? 'forPayments' : 'builtIn'].find(
    ({ name }) => name === search.get('from'),
  );

  if (saved) return <LayoutEditor key={saved.name} initial={saved} savedName={saved.name} />;
  if (start) return <LayoutEditor key={search.toString()} initial={{ ...start, name: '' }} />;

  return (
    <Page title={t(layoutWords.title)} purpose={t(layoutWords.purpose)}>
      <Loaded query={layouts}>
        {({ own, builtIn, forPayments }) => (
          <>
            <OwnLayouts layouts={own} />
            {can(layoutsApi.create) && (
              <>
                <StartingPoints title={t(layoutWords.start)} layouts={builtIn} />
                <StartingPoints title={t(layoutWords.startForPayments)} layouts={forPayments} />
              </>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
};
