import 'react-native-get-random-values';

import { parseConfig } from './src/config';
import { createNativeServices } from './src/createNativeServices';
import { registerApp } from './src/registerApp';

function readConfigFile() {
  // Metro treats a `require` inside `try` as optional, so the app bundles without the ignored file.
  try {
    return require('./config.json');
  } catch (cause) {
    throw new Error('mobile/config.json was missing at build time; see config.example.json.', {
      cause,
    });
  }
}

registerApp(createNativeServices(parseConfig(readConfigFile()).firebase));
