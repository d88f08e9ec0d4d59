import type { RouteObject } from 'react-router';

import { PRODUCT_NAME } from '../components/Page';

import { PAGES } from './pages';
import { MissingPage, PageCrash } from './ProblemPages';
import { SessionGate } from './SessionGate';

export const routes: RouteObject[] = [
  {
    Component: SessionGate,
    ErrorBoundary: PageCrash,
    hydrateFallbackElement: <title>{PRODUCT_NAME}</title>,
    children: [
      ...PAGES.map(({ path, load }) => ({ path, lazy: { Component: load }, ErrorBoundary: PageCrash })),
      { path: '*', Component: MissingPage },
    ],
  },
];
