import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ThemeProvider } from './src/components/ThemeProvider';
import { ToastHost } from './src/components/ToastHost';
import type { AppDependencies } from './src/dependencies';
import { Router } from './src/router';
import { createAppStore } from './src/store/createAppStore';
import { AppStoreContext } from './src/store/useAppStore';

/** The entry point provides the safe-area contexts and `dependencies`. */
export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [store] = useState(() => createAppStore(dependencies));

  useEffect(() => {
    const { launch, observeLifecycle } = store.getState();
    void launch();
    return observeLifecycle();
  }, [store]);

  return (
    <GestureHandlerRootView>
      <AppStoreContext value={store}>
        <ThemeProvider systemAppearance={dependencies.systemAppearance}>
          <ErrorBoundary>
            <Router />
          </ErrorBoundary>
          <ToastHost />
        </ThemeProvider>
      </AppStoreContext>
    </GestureHandlerRootView>
  );
}
