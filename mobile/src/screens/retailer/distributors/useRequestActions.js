import { useState } from 'react';
import { useStableCallback } from '@/components/base/useStableCallback';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useQueueActions } from '@/hooks/useQueue';
import { statusOf } from '@/screens/common/connections/relations';
import { useConnectionMove } from '@/screens/common/connections/useConnectionMove';
import { connectionRequestEntry } from '@/store/queue/entries';

/** Sending, withdrawing and discarding a relation's request. */
export function useRequestActions({ distributor, connection, entry }) {
  const queue = useQueueActions();
  const confirm = useConfirm();
  const [move, moving] = useConnectionMove();
  const [queueing, setQueueing] = useState(false);

  async function inQueue(work) {
    setQueueing(true);
    const { state, error } = await work;
    setQueueing(false);
    if (state === 'failed') showToast({ kind: 'error', text: error.message });
    if (state === 'kept') showToast({ kind: 'info', text: error.message });
  }

  const send = () => inQueue(queue.submit(connectionRequestEntry(distributor)));
  const discard = () => inQueue(queue.discard(entry?.id));

  // A queued request may have been sent, and even answered, while the question was open.
  const withdrawAsItStands = useStableCallback(async () => {
    const isQueued = ['waiting', 'notSent'].includes(statusOf({ connection, entry }));
    if (isQueued) await discard();
    else if (connection) await move(connection, 'disconnected', 'pending');
  });

  async function withdraw() {
    const agreed = await confirm({
      title: 'Withdraw your request?',
      message: `${distributor.businessName} will not be able to accept it. You can ask again later.`,
      choices: [{ label: 'Withdraw', variant: 'danger' }],
    });
    if (agreed) await withdrawAsItStands();
  }

  return { send, withdraw, discard, busy: queueing || moving };
}
