import { ExpoRoot } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { Launch } from './components/shell/Launch';
import { routes } from './config/routes';
import { PartsContext } from './hooks/useParts';
import { createStore } from './store';

/** The whole app, around the parts that an entry hands in. docs/architecture.md lists them. */
export function createRoot(parts) {
  const store = createStore(parts);

  return function Root() {
    return (
      <PartsContext value={parts}>
        <Provider store={store}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <Launch>
                <ExpoRoot context={routes} />
              </Launch>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </Provider>
      </PartsContext>
    );
  };
}
