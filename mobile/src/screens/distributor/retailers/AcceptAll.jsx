import { useState } from 'react';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { showToast } from '@/components/feedback/toast';
import { Row } from '@/components/layout/Row';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useAcceptRequests, useFetchRequests } from '@/store/api/connections';
import { useSummary } from '@/store/api/orders';
import { LIMITS } from '@rules/limits';
import { countOf } from '@rules/text';

const leftForYou = (count) =>
  count === 1
    ? '1 request may be from a shop in your list, and is left for you to answer.'
    : `${count} requests may be from shops in your list, and are left for you to answer.`;

const question = (fresh, matching) => ({
  title: `Accept ${countOf(fresh, 'request')}?`,
  message: matching > 0 ? leftForYou(matching) : 'Each shop is told, and can then order from you.',
  choices: [{ label: `Accept ${fresh}` }],
});

export function AcceptAll() {
  const waiting = useSummary().data?.requests ?? 0;
  const confirm = useConfirm();
  const fetchRequests = useFetchRequests();
  const [acceptRequests, { isLoading }] = useAcceptRequests();
  const [counting, setCounting] = useState(false);

  async function acceptAll() {
    // The list on show may be only its first page.
    setCounting(true);
    const { data: requests, error: unread } = await fetchRequests();
    setCounting(false);
    if (unread) return showToast({ kind: 'error', text: unread.message });
    const fresh = requests.filter((request) => !request.listedMatch);
    const matching = requests.length - fresh.length;
    if (fresh.length === 0)
      return showToast({ text: matching > 0 ? leftForYou(matching) : 'No requests waiting' });

    const ids = fresh.slice(0, LIMITS.requestsAtOnce).map(({ id }) => id);
    if (!(await confirm(question(ids.length, matching)))) return;
    const { data, error } = await acceptRequests(ids);
    showToast(
      error
        ? { kind: 'error', text: error.message }
        : { text: `${countOf(data.accepted.length, 'shop')} accepted` },
    );
  }

  return (
    <Row between wrap>
      <Text variant="cardTitle">{waiting} waiting</Text>
      <Button
        variant="outline"
        compact
        icon="checkmark-done"
        title="Accept all"
        disabled={waiting === 0}
        busy={counting || isLoading}
        onPress={acceptAll}
      />
    </Row>
  );
}
