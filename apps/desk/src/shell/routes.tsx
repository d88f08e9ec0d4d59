import type { RouteObject } from 'react-router';

import { PAGES } from './pages';
import { MissingPage, PageCrash } from './ProblemPages';
import { SessionGate } from './SessionGate';

export const routes: RouteObject[] = [
  {
    Component: SessionGate,
    ErrorBoundary: PageCrash,
    hydrateFallbackElement: <title>Sales Force Route</title>,
    children: [
      ...PAGES.map(({ path, load }) => ({ path, lazy: { Component: load }, ErrorBoundary: PageCrash })),
      { path: '*', Component: MissingPage },
    ],
  },
];
