import { showToast } from '@/components/feedback/toast';
import { useMoveConnection } from '@/store/api/connections';

/** `move(connection, status)` resolves to the changed connection, or to undefined after saying why not. */
export function useConnectionMove() {
  const [moveConnection, { isLoading }] = useMoveConnection();

  async function move({ id }, status) {
    const { data, error } = await moveConnection({ id, status });
    if (error) showToast({ kind: 'error', text: error.message });
    return data;
  }

  return [move, isLoading];
}
