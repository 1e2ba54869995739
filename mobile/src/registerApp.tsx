import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from '../app.json';
import { App } from './App';
import { HasMapsApiKeyContext } from './services/native/HasMapsApiKeyContext';
import type { Services } from './services/services';

/** The initial props that `AppDelegate` and `MainActivity` pass to the root component. */
interface RootProps {
  hasMapsApiKey: boolean;
}

export function registerApp(services: Services): void {
  function Root({ hasMapsApiKey }: RootProps) {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <HasMapsApiKeyContext value={hasMapsApiKey}>
          <App services={services} />
        </HasMapsApiKeyContext>
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(appName, () => Root);
}
