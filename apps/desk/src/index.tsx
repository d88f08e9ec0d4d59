import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { createBrowserRouter, RouterProvider } from 'react-router';

import { ReaderTheme } from './shell/ReaderTheme';
import { routes } from './shell/routes';
import { store } from './store';

const router = createBrowserRouter(routes, { basename: '/desk' });

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <Provider store={store}>
      <ReaderTheme>
        <RouterProvider router={router} />
      </ReaderTheme>
    </Provider>
  </StrictMode>,
);
