const { expo } = require('../app.json');

// The paths in app.json are relative to its own directory.
const releaseConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

/** The release configuration under another identity, so that both builds can be installed. */
module.exports = {
  ...releaseConfig,
  name: 'Tankwatt Dev',
  scheme: 'tankwatt-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...releaseConfig.ios, bundleIdentifier: 'app.tankwatt.dev' },
  android: { ...releaseConfig.android, package: 'app.tankwatt.dev' },
  web: { output: 'single' },
  plugins: releaseConfig.plugins.filter((plugin) => plugin !== '@sentry/react-native/expo'),
};
