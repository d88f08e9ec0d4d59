import type { SvgIconComponent } from '@mui/icons-material';
import ReportsIcon from '@mui/icons-material/AssessmentOutlined';
import SellersIcon from '@mui/icons-material/BadgeOutlined';
import ReconciliationIcon from '@mui/icons-material/BalanceOutlined';
import ExportIcon from '@mui/icons-material/FileDownloadOutlined';
import HomeIcon from '@mui/icons-material/HomeOutlined';
import AgeingIcon from '@mui/icons-material/HourglassBottomOutlined';
import BatchesIcon from '@mui/icons-material/Inventory2Outlined';
import OrdersIcon from '@mui/icons-material/ReceiptLongOutlined';
import ReasonsIcon from '@mui/icons-material/RemoveShoppingCartOutlined';
import VisitsIcon from '@mui/icons-material/RouteOutlined';
import SettingsIcon from '@mui/icons-material/SettingsOutlined';
import MasterDataIcon from '@mui/icons-material/StorageOutlined';
import ProfileIcon from '@mui/icons-material/TuneOutlined';
import ImportsIcon from '@mui/icons-material/UploadFileOutlined';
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
    path: '/orders',
    title: 'Orders',
    group: 'Accounting',
    icon: OrdersIcon,
    load: async () => (await import('../pages/Orders')).OrdersPage,
  },
  {
    path: '/export',
    title: 'Export',
    group: 'Accounting',
    icon: ExportIcon,
    load: async () => (await import('../pages/Export')).ExportPage,
  },
  {
    path: '/batches',
    title: 'Batches',
    group: 'Accounting',
    icon: BatchesIcon,
    load: async () => (await import('../pages/Batches')).BatchesPage,
  },
  {
    path: '/reconciliation',
    title: 'Reconciliation',
    group: 'Accounting',
    icon: ReconciliationIcon,
    load: async () => (await import('../pages/Reconciliation')).ReconciliationPage,
  },
  {
    path: '/profile',
    title: 'Export profile',
    group: 'Accounting',
    icon: ProfileIcon,
    load: async () => (await import('../pages/Profile')).ProfilePage,
  },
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
  {
    path: '/visits',
    title: 'Visits',
    group: 'Analysis',
    icon: VisitsIcon,
    load: async () => (await import('../pages/Visits')).VisitsPage,
  },
  {
    path: '/imports',
    title: 'Imports',
    group: 'Data',
    icon: ImportsIcon,
    load: async () => (await import('../pages/Imports')).ImportsPage,
  },
  {
    path: '/data/:kind',
    link: '/data/customers',
    title: 'Master data',
    group: 'Data',
    icon: MasterDataIcon,
    load: async () => (await import('../pages/MasterData')).MasterDataPage,
  },
  {
    path: '/reasons',
    title: 'Reasons',
    group: 'Data',
    icon: ReasonsIcon,
    load: async () => (await import('../pages/Reasons')).ReasonsPage,
  },
];
