const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SOURCE = 'mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/{flows,screenshots}/**'];

/** A directory may import from its own row and from the rows below it. */
const LAYERS = [
  ['app', 'root'],
  ['features'],
  ['components'],
  ['sync', 'notifications'],
  ['data'],
  ['theme', 'i18n', 'platform'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `${SOURCE}/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((row) => row.map((name) => `${SOURCE}/${name}`)),
  message: 'Imports point down the layers; see docs/architecture.md.',
}));

const featureZones = readdirSync(path.join(__dirname, SOURCE, 'features')).map((feature) => ({
  target: `${SOURCE}/features/${feature}`,
  from: `${SOURCE}/features`,
  except: [feature],
  message: 'A feature does not import another feature; move the shared part to components/.',
}));

const releaseZone = {
  target: [SOURCE, 'mobile/index.ts', 'server/src', 'packages'],
  from: ['mobile/dev', 'mobile/test', 'server/dev', 'server/test', 'e2e', 'benchmarks'],
  message: 'Released code does not import development or test code.',
};

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Colours are defined in theme/.',
};

const WEB_BRANCH = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Browser behaviour belongs to a service in mobile/dev.',
};

/** Covers the text in toasts and option lists, which eslint-plugin-i18next sees only inside JSX. */
const UNTRANSLATED_PROPERTY = {
  selector: 'Property[key.name=/^(label|message|subtitle|title)$/] > Literal.value[value=/^[A-Z]/]',
  message: 'Translate the text with t().',
};

const HERMES_MESSAGE = 'Hermes does not implement it on both platforms.';
const MISSING_IN_HERMES = [
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/migrations/', '**/android/', '**/ios/']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/NAME; the index adds 2 MB to the bundle.',
        },
        { name: 'date-fns', message: 'Import date-fns/NAME; Metro bundles the whole index.' },
      ],
      // TypeScript checks these, without parsing every dependency a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, releaseZone] },
      ],
    },
  },
  {
    files: [`${SOURCE}/**/*.{ts,tsx}`, 'packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { object: 'router', property: 'push', message: 'A double tap pushes twice; use navigate.' },
        { object: 'process', property: 'env', message: 'Only an entry point reads settings.' },
      ],
      'no-restricted-syntax': ['error', WEB_BRANCH, COLOR_LITERAL],
    },
  },
  {
    files: [`${SOURCE}/theme/**/*.ts`],
    rules: { 'no-restricted-syntax': ['error', WEB_BRANCH] },
  },
  {
    files: [`${SOURCE}/**/*.tsx`],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-restricted-syntax': ['error', WEB_BRANCH, COLOR_LITERAL, UNTRANSLATED_PROPERTY],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // Their arguments are keys and option names.
          callees: { exclude: ['t', '(format|get|render|set)\\w+', 'includes'] },
          'jsx-attributes': {
            include: [
              '(aria-)?label',
              'alt|body|description|error|hint|message|placeholder|subtitle|suffix|text|title',
              '.*(Description|Hint|Label|Message|Text|Title)',
            ],
          },
        },
      ],
    },
  },
  {
    files: ['mobile/dev/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TEST_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: {
      'no-restricted-globals': ['error', 'fdescribe', 'fit', 'xdescribe', 'xit', 'xtest'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(fixme|only|skip|todo)$/]',
          message: 'Every test runs.',
        },
      ],
    },
  },
]);
