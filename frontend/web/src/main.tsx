import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import './index.css';
import { prefetchSession } from './routing/prefetch';
import { createRouter } from './routing/router';
import { AuthenticationContext, createAuthentication } from './session/authentication';

const authentication = createAuthentication();
prefetchSession(authentication);

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <AuthenticationContext value={authentication}>
      <RouterProvider router={createRouter(authentication)} />
    </AuthenticationContext>
  </StrictMode>,
);
