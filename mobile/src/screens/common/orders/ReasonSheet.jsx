import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { Field } from '@/components/forms/Field';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/base/Text';
import { useConfirm } from '@/components/overlays/useConfirm';
import { size, space } from '@/constants/theme';
import { readText } from '@rules/text-fields';

const DISCARD = {
  title: 'Discard your reason?',
  choices: [{ label: 'Discard', variant: 'danger' }],
  cancelLabel: 'Keep typing',
};

/**
 * A common reason takes one tap, or only fills in the field when there is no `verb` to show beside it.
 * The sheet stays, with what was typed, until `send` succeeds.
 */
export function ReasonSheet({
  title,
  message,
  verb,
  reasons,
  submitLabel,
  keepLabel,
  optional,
  send,
  onEnd,
}) {
  const confirm = useConfirm();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);

  async function submit(reason) {
    setBusy(true);
    const outcome = await send(reason);
    setBusy(false);
    if (outcome.error?.temporary) setFailure(outcome.error.message);
    else onEnd(outcome);
  }

  function write(text) {
    setTyped(text);
    setProblem(null);
  }

  function submitTyped() {
    const { value, problem: why } = readText(optional ? 'note' : 'reason', typed);
    setProblem(why);
    if (!why) submit(value || undefined);
  }

  async function close() {
    const isOwnWords = typed.trim() !== '' && !reasons.includes(typed);
    if (!busy && (!isOwnWords || (await confirm(DISCARD)))) onEnd(null);
  }

  return (
    <Sheet visible title={title} onClose={close}>
      <Card rows>
        {reasons.map((reason, place) => (
          <Fragment key={reason}>
            {place > 0 ? <Divider /> : null}
            <ListRow
              title={<Text variant="large">{reason}</Text>}
              right={
                verb ? (
                  <Text variant="strong" color="danger">
                    {verb}
                  </Text>
                ) : null
              }
              disabled={busy}
              onPress={() => (verb ? submit(reason) : write(reason))}
            />
          </Fragment>
        ))}
      </Card>
      <Field
        label={`${verb ? 'Another reason' : 'Reason'}${optional ? ' (optional)' : ''}`}
        value={typed}
        error={problem}
        onChangeText={write}
      />
      {failure ? <Banner kind="error" text={failure} /> : null}
      <Button variant="danger" title={submitLabel} busy={busy} onPress={submitTyped} />
      <View style={styles.foot}>
        <Text color="secondary">{message}</Text>
        <Button variant="neutral" title={keepLabel} onPress={close} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The button that opened the sheet lies under its foot, so nothing there ends an order.
  foot: { minHeight: size.barZone - space.lg - space.md, justifyContent: 'space-between', gap: space.md },
});
