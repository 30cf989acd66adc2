import { assertOnlyReleaseModules } from './native-bundles';

const ENTRY_PATH = '/mobile/index.ts';

it("accepts the app's source and a library's own dev directory", () => {
  const modulePaths = [ENTRY_PATH, '/mobile/src/root/app.tsx', '/node_modules/expo/dev/index.js'];

  expect(() => assertOnlyReleaseModules(modulePaths)).not.toThrow();
});

it.each([
  '/mobile/dev/fake-ad-slot.ts',
  '/mobile/test/builders.ts',
  '/mobile/src/domain/money.test.ts',
  '/node_modules/sql.js/dist/sql-wasm.js',
])('rejects a bundle that contains %s', (modulePath) => {
  expect(() => assertOnlyReleaseModules([ENTRY_PATH, modulePath])).toThrow(modulePath);
});

it('rejects a bundle without the production entry', () => {
  expect(() => assertOnlyReleaseModules(['/mobile/src/root/app.tsx'])).toThrow(ENTRY_PATH);
});
