import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../../src/root/app';
import { createBrowserServices } from './browser-services';

const services = createBrowserServices();

// react-native-web resolves start and end from the `dir` prop, which React Native's types lack.
const directionProps = { dir: services.systemUi.getLayoutDirection() };
document.dir = directionProps.dir;

export function BrowserApp(): ReactElement {
  return (
    <View style={styles.root} {...directionProps}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
