import {
  ANDROID_BUNDLE_TARGET_MEGABYTES,
  assertOnlyReleaseModules,
  exportNativeBundles,
  readNativeBundle,
} from './native-bundles';

exportNativeBundles(['ios', 'android']);

const iosBundle = readNativeBundle('ios');
const androidBundle = readNativeBundle('android');
assertOnlyReleaseModules(iosBundle.modulePaths);
assertOnlyReleaseModules(androidBundle.modulePaths);

console.log(`iOS bundle: ${iosBundle.sizeMegabytes.toFixed(2)} MB`);
console.log(
  `Android bundle: ${androidBundle.sizeMegabytes.toFixed(2)} MB (target: at most ${ANDROID_BUNDLE_TARGET_MEGABYTES} MB)`,
);
