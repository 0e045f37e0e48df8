import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useFetchConnection } from '@/store/api/connections';
import { useConnectionMove } from './useConnectionMove';
import { endingEffects } from './words';

/** Ends an accepted connection, after saying what that will cancel and pause. `warning` adds to that list. */
export function EndConnectionButton({
  connection,
  title,
  question,
  message,
  warning,
  confirmation,
  onEnded,
}) {
  const confirm = useConfirm();
  const fetchConnection = useFetchConnection();
  const [move, moving] = useConnectionMove();
  const [counting, setCounting] = useState(false);

  async function end() {
    // Counted afresh: a saved count could promise that nothing will be cancelled.
    setCounting(true);
    const { data, error } = await fetchConnection(connection.id);
    setCounting(false);
    if (error) return showToast({ kind: 'error', text: error.message });

    const agreed = await confirm({
      title: question,
      message,
      content: [...endingEffects(data), ...(warning ? [warning] : [])].map((effect) => (
        <Text key={effect} variant="label">
          {effect}
        </Text>
      )),
      choices: [{ label: title, variant: 'danger' }],
    });
    if (!agreed || !(await move(connection, 'disconnected'))) return;
    showToast({ text: confirmation });
    onEnded();
  }

  return (
    <Button
      variant="dangerOutline"
      icon="unlink-outline"
      title={title}
      busy={counting || moving}
      onPress={end}
    />
  );
}
