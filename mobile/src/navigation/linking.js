import { createURL } from 'expo-linking';
import { ROUTES, screensOverTabsOf, tabsOf } from './routes';

const pathsOf = (routes) =>
  Object.fromEntries(
    routes.map(({ name, path, stack }) => [
      name,
      stack ? { initialRouteName: stack[0].name, screens: pathsOf(stack) } : path,
    ]),
  );

const configFor = (role) => ({
  initialRouteName: 'Tabs',
  screens: { ...pathsOf(screensOverTabsOf(role)), Tabs: { screens: pathsOf(tabsOf(role)) } },
});

/** The addresses of a role's screens, in the browser and under the app's own scheme. */
export const linkingFor = (role) => ({
  prefixes: [createURL('/', { scheme: 'milkorders' })],
  config: { path: 'app', ...(role ? configFor(role) : { screens: pathsOf(ROUTES.signedOut) }) },
});
