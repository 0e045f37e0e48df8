import { useNavigation } from '@react-navigation/native';
import { useUser } from '@/hooks/useUser';
import { pathTo, screenForTarget } from './routes';

/** `open(screen, params)` reaches any screen of this account's role from anywhere. */
export function useOpen() {
  const navigation = useNavigation();
  const role = useUser()?.role;
  return (screen, params) => navigation.navigate(...pathTo(role, screen, params));
}

/** Opens what a push or a notice is about. */
export function useOpenTarget() {
  const open = useOpen();
  const role = useUser()?.role;
  return (target) => open(...screenForTarget(role, target));
}
