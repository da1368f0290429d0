// Stacks the providers around the screens. An entry point hands in the runtime.

import { PortalProvider } from '@gorhom/portal';
import { useMemo, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import DoubleTapGuard from './src/components/controls/DoubleTapGuard';
import CrashGuard from './src/components/layout/CrashGuard';
import { RuntimeContext } from './src/context/RuntimeContext';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { restingStore, withRestingClock } from './src/context/restWhileHidden';
import Navigation from './src/navigation/Navigation';
import type { Runtime } from './src/runtime/startRuntime';

interface AppProps {
  runtime: Runtime;
}

export default function App({ runtime }: AppProps): ReactElement {
  const store = useMemo(() => restingStore(runtime), [runtime]);
  const forScreens = useMemo(() => withRestingClock(runtime), [runtime]);
  return (
    <GestureHandlerRootView>
      <RuntimeContext value={forScreens}>
        <Provider store={store}>
          <I18nextProvider i18n={runtime.i18n}>
            <AppearanceProvider>
              <SafeAreaProvider>
                <CrashGuard log={runtime.device.log}>
                  <PortalProvider shouldAddRootHost={false}>
                    <DoubleTapGuard>
                      <Navigation />
                    </DoubleTapGuard>
                  </PortalProvider>
                </CrashGuard>
              </SafeAreaProvider>
            </AppearanceProvider>
          </I18nextProvider>
        </Provider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
