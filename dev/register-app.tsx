import '@siltline/mobile/global.css';
import { App } from '@siltline/mobile/src/App';
import type { AppDependencies } from '@siltline/mobile/src/dependencies';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import type { ReactElement } from 'react';

/** Registers the app at once, as React Native requires, and renders it when `dependencies` resolve. */
export function registerApp(dependencies: Promise<AppDependencies>): void {
  function LoadedApp(): ReactElement {
    return <App dependencies={use(dependencies)} />;
  }

  registerRootComponent(() => (
    <Suspense>
      <LoadedApp />
    </Suspense>
  ));
}
