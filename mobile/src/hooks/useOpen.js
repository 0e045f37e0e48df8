import { useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useUser } from './useUser';

/** Holds `navigation/router.js`. The route table imports the screens, so they cannot import it. */
export const RouterContext = createContext(null);

/** `open(screen, params)` reaches any screen of this account's role from anywhere. */
export function useOpen() {
  const navigation = useNavigation();
  const router = use(RouterContext);
  const role = useUser()?.role;
  return (screen, params) => navigation.navigate(...router.pathTo(role, screen, params));
}

/** Opens what a push or a notice is about. */
export function useOpenTarget() {
  const open = useOpen();
  const router = use(RouterContext);
  const role = useUser()?.role;
  return (target) => open(...router.screenForTarget(role, target));
}
