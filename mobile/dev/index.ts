// First, because Fast Refresh in the browser depends on it.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// `require` evaluates only one branch; the phone's native modules throw in a browser.
registerRootComponent(
  Platform.OS === 'web'
    ? require('./browser/browser-app').BrowserApp
    : require('./phone-app').PhoneApp,
);
