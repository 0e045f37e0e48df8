import { showToast } from '@/components/feedback/toast';
import { useMoveConnection } from '@/store/api/connections';

const ACCEPTED_MEANWHILE = 'Your request had already been accepted, so it was not withdrawn.';

/**
 * `move(connection, status, from)` resolves to the changed connection, or to undefined after saying why not.
 * With `from`, it moves only if that is still its status.
 */
export function useConnectionMove() {
  const [moveConnection, { isLoading }] = useMoveConnection();

  async function move({ id }, status, from) {
    const { data, error } = await moveConnection({ id, status, from });
    if (error?.connectionStatus === 'accepted') showToast({ kind: 'info', text: ACCEPTED_MEANWHILE });
    else if (error) showToast({ kind: 'error', text: error.message });
    return data;
  }

  return [move, isLoading];
}
