import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import './index.css';
import { createRouter } from './routing/router';
import { AuthenticationContext, createAuthentication } from './session/authentication';

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <AuthenticationContext value={createAuthentication()}>
      <RouterProvider router={createRouter()} />
    </AuthenticationContext>
  </StrictMode>,
);
