import { type Layout, layoutsApi } from '@sfr/contract';
import { useState } from 'react';
import { useSearchParams } from 'react-router';

import { useOfficeQuery } from '../../api';
import { Loaded, Page } from '../../components';

import { LayoutEditor } from './components/LayoutEditor';
import { OwnLayouts } from './components/OwnLayouts';
import { StartingPoints } from './components/StartingPoints';

/** `?layout=` opens one of the company's own, and `?from=` starts a new one from a built-in format. */
export const LayoutsPage = () => {
  const layouts = useOfficeQuery(layoutsApi.list);
  const [search] = useSearchParams();
  // What was typed stays open when a colleague renames or removes the layout.
  const [opened, setOpened] = useState<Layout>();
  const saved = [...(layouts.data?.own ?? []), opened].find((layout) => layout?.name === search.get('layout'));
  if (saved !== opened) setOpened(saved);
  const start = layouts.data?.builtIn.find(({ name }) => name === search.get('from'));

  if (saved) return <LayoutEditor key={saved.name} initial={saved} savedName={saved.name} />;
  if (start) return <LayoutEditor key={start.name} initial={{ ...start, name: '' }} />;

  return (
    <Page title="Layouts" purpose="Describe the file that your billing system imports, when no built-in format fits.">
      <Loaded query={layouts}>
        {({ own, builtIn }) => (
          <>
            <OwnLayouts layouts={own} />
            <StartingPoints layouts={builtIn} />
          </>
        )}
      </Loaded>
    </Page>
  );
};
