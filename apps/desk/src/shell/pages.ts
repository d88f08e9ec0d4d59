import type { SvgIconComponent } from '@mui/icons-material';
import ReportsIcon from '@mui/icons-material/AssessmentOutlined';
import SellersIcon from '@mui/icons-material/BadgeOutlined';
import ReconciliationIcon from '@mui/icons-material/BalanceOutlined';
import RoutesIcon from '@mui/icons-material/CalendarViewWeekOutlined';
import ExportIcon from '@mui/icons-material/FileDownloadOutlined';
import HomeIcon from '@mui/icons-material/HomeOutlined';
import AgeingIcon from '@mui/icons-material/HourglassBottomOutlined';
import BatchesIcon from '@mui/icons-material/Inventory2Outlined';
import TodayIcon from '@mui/icons-material/MapOutlined';
import CollectionsIcon from '@mui/icons-material/PaymentsOutlined';
import OrdersIcon from '@mui/icons-material/ReceiptLongOutlined';
import ReasonsIcon from '@mui/icons-material/RemoveShoppingCartOutlined';
import VisitsIcon from '@mui/icons-material/RouteOutlined';
import SettingsIcon from '@mui/icons-material/SettingsOutlined';
import MasterDataIcon from '@mui/icons-material/StorageOutlined';
import CoverIcon from '@mui/icons-material/SwapHorizOutlined';
import TasksIcon from '@mui/icons-material/TaskAltOutlined';
import ProfileIcon from '@mui/icons-material/TuneOutlined';
import ImportsIcon from '@mui/icons-material/UploadFileOutlined';
import LayoutsIcon from '@mui/icons-material/ViewColumnOutlined';
import { type Wording } from '@sfr/messages';
import type { ComponentType } from 'react';

import { pageWords } from './words';

export const PAGE_GROUPS = ['', 'field', 'accounting', 'analysis', 'data', 'company'] as const;

export interface DeskPage {
  path: string;
  /** Where the sidebar leads, when the path has parameters. */
  link?: string;
  title: Wording;
  group: (typeof PAGE_GROUPS)[number];
  icon: SvgIconComponent;
  load: () => Promise<ComponentType>;
}

/** The sidebar and the router both read this table. Each page loads on first use. */
export const PAGES: DeskPage[] = [
  {
    path: '/',
    title: pageWords.home,
    group: '',
    icon: HomeIcon,
    load: async () => (await import('../pages/Home')).HomePage,
  },
  {
    path: '/today',
    title: pageWords.today,
    group: 'field',
    icon: TodayIcon,
    load: async () => (await import('../pages/Today')).TodayPage,
  },
  {
    path: '/routes',
    title: pageWords.routes,
    group: 'field',
    icon: RoutesIcon,
    load: async () => (await import('../pages/Routes')).RoutesPage,
  },
  {
    path: '/cover',
    title: pageWords.cover,
    group: 'field',
    icon: CoverIcon,
    load: async () => (await import('../pages/Cover')).CoverPage,
  },
  {
    path: '/tasks',
    title: pageWords.tasks,
    group: 'field',
    icon: TasksIcon,
    load: async () => (await import('../pages/Tasks')).TasksPage,
  },
  {
    path: '/orders',
    title: pageWords.orders,
    group: 'accounting',
    icon: OrdersIcon,
    load: async () => (await import('../pages/Orders')).OrdersPage,
  },
  {
    path: '/collections',
    title: pageWords.collections,
    group: 'accounting',
    icon: CollectionsIcon,
    load: async () => (await import('../pages/Collections')).CollectionsPage,
  },
  {
    path: '/export',
    title: pageWords.export,
    group: 'accounting',
    icon: ExportIcon,
    load: async () => (await import('../pages/Export')).ExportPage,
  },
  {
    path: '/batches',
    title: pageWords.batches,
    group: 'accounting',
    icon: BatchesIcon,
    load: async () => (await import('../pages/Batches')).BatchesPage,
  },
  {
    path: '/reconciliation',
    title: pageWords.reconciliation,
    group: 'accounting',
    icon: ReconciliationIcon,
    load: async () => (await import('../pages/Reconciliation')).ReconciliationPage,
  },
  {
    path: '/profile',
    title: pageWords.profile,
    group: 'accounting',
    icon: ProfileIcon,
    load: async () => (await import('../pages/Profile')).ProfilePage,
  },
  {
    path: '/ageing',
    title: pageWords.ageing,
    group: 'analysis',
    icon: AgeingIcon,
    load: async () => (await import('../pages/Ageing')).AgeingPage,
  },
  {
    path: '/sellers',
    title: pageWords.sellers,
    group: 'company',
    icon: SellersIcon,
    load: async () => (await import('../pages/Sellers')).SellersPage,
  },
  {
    path: '/settings',
    title: pageWords.settings,
    group: 'company',
    icon: SettingsIcon,
    load: async () => (await import('../pages/Settings')).SettingsPage,
  },
  {
    path: '/layouts',
    title: pageWords.layouts,
    group: 'accounting',
    icon: LayoutsIcon,
    load: async () => (await import('../pages/Layouts')).LayoutsPage,
  },
  {
    path: '/reports',
    title: pageWords.reports,
    group: 'analysis',
    icon: ReportsIcon,
    load: async () => (await import('../pages/Reports')).ReportsPage,
  },
  {
    path: '/visits',
    title: pageWords.visits,
    group: 'analysis',
    icon: VisitsIcon,
    load: async () => (await import('../pages/Visits')).VisitsPage,
  },
  {
    path: '/imports',
    title: pageWords.imports,
    group: 'data',
    icon: ImportsIcon,
    load: async () => (await import('../pages/Imports')).ImportsPage,
  },
  {
    path: '/data/:kind',
    link: '/data/customers',
    title: pageWords.masterData,
    group: 'data',
    icon: MasterDataIcon,
    load: async () => (await import('../pages/MasterData')).MasterDataPage,
  },
  {
    path: '/reasons',
    title: pageWords.reasons,
    group: 'data',
    icon: ReasonsIcon,
    load: async () => (await import('../pages/Reasons')).ReasonsPage,
  },
];
