import type { SvgIconComponent } from '@mui/icons-material';
import HomeIcon from '@mui/icons-material/HomeOutlined';
import type { ComponentType } from 'react';

export const PAGE_GROUPS = ['', 'Accounting', 'Analysis', 'Data', 'Company'] as const;

export interface DeskPage {
  path: string;
  /** Where the sidebar leads, when the path has parameters. */
  link?: string;
  title: string;
  group: (typeof PAGE_GROUPS)[number];
  icon: SvgIconComponent;
  load: () => Promise<ComponentType>;
}

/** The sidebar and the router both read this table. Each page loads on first use. */
export const PAGES: DeskPage[] = [
  { path: '/', title: 'Home', group: '', icon: HomeIcon, load: async () => (await import('../pages/Home')).HomePage },
];
