import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './components/ConfirmProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { DependenciesContext } from './dependencies';
import type { AppDependencies } from './dependencies';
import { RootNavigator } from './navigation/RootNavigator';
import { SyncContext, createSyncEngine } from './sync';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [engine] = useState(() => createSyncEngine(dependencies));

  useEffect(() => {
    void engine.start();
    return () => void engine.stop();
  }, [engine]);

  return (
    <DependenciesContext value={dependencies}>
      <SyncContext value={engine}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ConfirmProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                </ConfirmProvider>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SyncContext>
    </DependenciesContext>
  );
}
