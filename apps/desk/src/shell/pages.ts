import type { SvgIconComponent } from '@mui/icons-material';
import ReportsIcon from '@mui/icons-material/AssessmentOutlined';
import SellersIcon from '@mui/icons-material/BadgeOutlined';
import AgeingIcon from '@mui/icons-material/HourglassBottomOutlined';
import HomeIcon from '@mui/icons-material/HomeOutlined';
import SettingsIcon from '@mui/icons-material/SettingsOutlined';
import LayoutsIcon from '@mui/icons-material/ViewColumnOutlined';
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
  {
    path: '/ageing',
    title: 'Ageing',
    group: 'Analysis',
    icon: AgeingIcon,
    load: async () => (await import('../pages/Ageing')).AgeingPage,
  },
  {
    path: '/sellers',
    title: 'Sellers',
    group: 'Company',
    icon: SellersIcon,
    load: async () => (await import('../pages/Sellers')).SellersPage,
  },
  {
    path: '/settings',
    title: 'Settings',
    group: 'Company',
    icon: SettingsIcon,
    load: async () => (await import('../pages/Settings')).SettingsPage,
  },
  {
    path: '/layouts',
    title: 'Layouts',
    group: 'Accounting',
    icon: LayoutsIcon,
    load: async () => (await import('../pages/Layouts')).LayoutsPage,
  },
  {
    path: '/reports',
    title: 'Reports',
    group: 'Analysis',
    icon: ReportsIcon,
    load: async () => (await import('../pages/Reports')).ReportsPage,
  },
];
