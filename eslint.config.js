import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const inProject = (path) => fileURLToPath(new URL(path, import.meta.url));

/** Files in `target` may not import from `from`. */
const zone = (target, from, message) => ({ target, from, message });

const inApp = (...folders) => folders.map((folder) => `mobile/src/${folder}`);
const APP_WAY = 'Imports run one way: navigation, screens, components, hooks, store, services, rules.';
const ROLES_APART = "A role's screens are its own: what both need goes in screens/common/.";

/** Within the app's folder `parent`, each of `parts` may import only those listed before it. */
const appPartsInOrder = (parent, parts) =>
  parts.map((part, place) => ({
    ...zone(
      inApp(`${parent}/${part}`),
      `mobile/src/${parent}`,
      `See the order of ${parent}/ in eslint.config.js.`,
    ),
    except: parts.slice(0, place + 1),
  }));

const KIT = [
  'base',
  'buttons',
  'layout',
  'feedback',
  'display',
  'overlays',
  'forms',
  'pickers',
  'frame',
  'connected',
];
const COMMON_SCREENS = [
  'sharing.js',
  'account',
  'web-app',
  'connections',
  'slots',
  'quantities',
  'orders',
  'queue',
  'standing',
  'order-form',
  'standing-page',
  'standing-form',
  'order-detail',
  'history',
  'profile',
];
const DISTRIBUTOR_SCREENS = [
  'listed-shops',
  'hours',
  'order-for-shop',
  'rounds',
  'orders',
  'round-sheet',
  'adjust',
  'items',
  'retailers',
  'dashboard',
];

/** Everything in server/, lowest first. Each entry may import only those before it. */
const SERVER_ORDER = [
  // The base, which knows no subject.
  'base',
  'db',
  'http',
  'events',
  'quotas',
  'idempotency',
  // The subjects.
  'push',
  'accounts',
  'connections',
  'rounds',
  'calendar',
  'items',
  'orders',
  'standing-orders',
  'holidays',
  'reminders',
  'dashboard',
  'statements',
  // What spans subjects in one transaction.
  'workflows',
  // The running server, and the commands around it.
  'settings.js',
  'context.js',
  'app.js',
  'server.js',
  'operations',
  'demo',
  'commands',
  'bin',
  'test',
].map((name) => `server/${name}`);

const SERVER_ZONES = SERVER_ORDER.slice(0, -1).map((path, index) =>
  zone(
    path,
    SERVER_ORDER.slice(index + 1),
    'This is later in SERVER_ORDER. What needs both goes in workflows/.',
  ),
);

const SQL_IN_QUERY_FILES = [
  'CallExpression[callee.property.name=/^(selectFrom|insertInto|updateTable|deleteFrom|where)$/]',
  'ImportDeclaration[source.value=/^kysely$|db.(sets|prepared|locking|lookups).js$/] > ImportSpecifier[imported.name!="builtOnce"]',
].map((selector) => ({ selector, message: 'SQL belongs in queries.js or a *-queries.js file.' }));

const ZONES = [
  ...SERVER_ZONES,
  zone('rules', ['server', 'mobile', 'scripts', 'e2e', 'bench'], 'Rules stand alone.'),
  zone('rules/*.js', 'rules/planning', 'The rules of what will come build on the others.'),
  zone('server', ['mobile', 'e2e', 'bench'], 'The server shares only rules/ with the rest.'),
  zone(['mobile/src', 'mobile/index.js'], 'server', 'The app reaches the server over HTTP only.'),
  zone('mobile/src', 'rules/zoned-calendar.js', "Hermes lacks time zones: use the server's calendar."),
  zone(
    inApp('screens', 'components', 'hooks', 'store', 'services', 'constants'),
    inApp('navigation'),
    APP_WAY,
  ),
  zone(inApp('components', 'hooks', 'store', 'services', 'constants'), inApp('screens'), APP_WAY),
  zone(inApp('hooks', 'store', 'services', 'constants'), inApp('components'), APP_WAY),
  zone(inApp('store', 'services', 'constants'), inApp('hooks'), APP_WAY),
  zone(inApp('services', 'constants'), inApp('store'), APP_WAY),
  zone(inApp('constants'), inApp('services'), APP_WAY),
  zone('mobile/src/components/!(connected)/**', inApp('hooks', 'store'), 'Only connected/ reads the store.'),
  zone(inApp('screens/common', 'screens/distributor'), inApp('screens/retailer'), ROLES_APART),
  zone(inApp('screens/common', 'screens/retailer'), inApp('screens/distributor'), ROLES_APART),
  zone(inApp('screens/auth'), inApp('screens/retailer', 'screens/distributor'), ROLES_APART),
  zone(
    inApp('screens/common', 'screens/retailer', 'screens/distributor'),
    inApp('screens/auth'),
    ROLES_APART,
  ),
  ...appPartsInOrder('components', KIT),
  ...appPartsInOrder('store', ['session', 'server', 'cache', 'api', 'queue', 'live']),
  ...appPartsInOrder('screens/common', COMMON_SCREENS),
  ...appPartsInOrder('screens/distributor', DISTRIBUTOR_SCREENS),
  ...appPartsInOrder('screens/retailer', ['distributors', 'holidays', 'orders']),
];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const HEAVY_BARRELS = {
  regex: '^(@expo/vector-icons|@expo-google-fonts/[^/]+|date-fns(/locale)?|lodash|zod|@date-fns/tz)$',
  message: 'This brings the whole library into the app. Import the one file that is needed.',
};

const SLOW_SORT = { property: 'localeCompare', message: 'Slow on Hermes: use rules/sorting.js.' };

export default defineConfig([
  globalIgnores(['web/', '**/.expo/', 'mobile/android/', 'mobile/ios/']),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  js.configs.recommended,

  { files: ['mobile/**/*.{js,jsx}'], extends: [expo] },
  {
    ignores: ['mobile/**'],
    plugins: { import: expo.find((part) => part.plugins?.import).plugins.import },
    languageOptions: { globals: globals.nodeBuiltin },
    rules: { 'import/extensions': ['error', 'ignorePackages'] },
  },

  {
    files: ['**/*.{js,jsx}'],
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/ignore': ['node_modules[\\\\/]+@?react-native'],
      'import/resolver': {
        // Despite its name, this resolver needs no TypeScript: it knows aliases and packages' "exports".
        typescript: { alias: { '@': [inProject('mobile/src')], '@rules': [inProject('rules')] } },
      },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': ['error', { destructuring: 'all' }],
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'error',
      'import/no-restricted-paths': ['error', { basePath: inProject('.'), zones: ZONES }],
    },
  },

  {
    files: ['mobile/src/**', 'mobile/index.js'],
    rules: { ...forbid(HEAVY_BARRELS), 'no-restricted-properties': ['error', SLOW_SORT] },
  },
  { files: ['mobile/*.js'], ignores: ['mobile/index.js'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/public/*.js', 'e2e/support/offline-worker-*.js'],
    languageOptions: { globals: globals.serviceworker },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },

  // Functions given to page.evaluate run in the browser.
  { files: ['e2e/**', 'scripts/**', 'bench/**'], languageOptions: { globals: globals.browser } },

  {
    files: ['rules/**/*.js'],
    ignores: ['rules/test/**'],
    rules: {
      ...forbid(HEAVY_BARRELS, { regex: '^(node:|react)', message: 'Rules do no I/O and know no React.' }),
      'no-restricted-properties': [
        'error',
        SLOW_SORT,
        { object: 'Date', property: 'now', message: 'Rules are given the time.' },
      ],
    },
  },
  { files: ['rules/zoned-calendar.js'], rules: forbid({ regex: '^(node:|react)' }) },
  {
    files: ['server/*/**/*.js'],
    ignores: ['server/**/*routes.js', 'server/test/**'],
    rules: forbid({ regex: 'routes\\.js$', message: 'Imports run one way: routes, logic, queries.' }),
  },
  {
    files: ['server/**/*.js'],
    ignores: ['server/**/*queries.js', 'server/{db,operations,test}/**'],
    rules: { 'no-restricted-syntax': ['error', ...SQL_IN_QUERY_FILES] },
  },
  {
    files: ['server/**/*.js'],
    ignores: SERVER_ORDER.map((path) => (path.endsWith('.js') ? path : `${path}/**`)),
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Give this a place in SERVER_ORDER, in eslint.config.js.' },
      ],
    },
  },
]);
