import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { CodeBoxes } from '@/components/forms/CodeBoxes';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/feedback/toast';
import { formatPhone } from '@rules/contact';
import { LIMITS } from '@rules/limits';

/**
 * Takes the code that was just sent. `check(code)` and `sendAgain()` resolve to an error, or to nothing.
 * The last digit submits it, unless `children({ submit, busy })` draws more to fill in, with its own button.
 */
export function CodeEntry({ kind, to, check, sendAgain, isSending, onChangeContact, children }) {
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState();
  const [checking, setChecking] = useState(false);

  function type(next) {
    setCode(next);
    setProblem(undefined);
  }

  async function submit(typed) {
    if (typed.length < LIMITS.codeDigits) return setProblem(`Enter all ${LIMITS.codeDigits} digits`);
    setChecking(true);
    setProblem((await check(typed))?.message);
    return setChecking(false);
  }

  async function resend() {
    const error = await sendAgain();
    if (error) return setProblem(error.message);
    type('');
    return showToast({ text: 'The new code replaces the last one' });
  }

  return (
    <>
      <Text color="secondary" align="center">
        Enter the code for <Text variant="strong">{kind === 'phone' ? formatPhone(to) : to}</Text>
      </Text>
      <CodeBoxes
        autoFocus
        value={code}
        onChange={type}
        onComplete={children ? undefined : submit}
        error={problem}
      />
      {children ? (
        children({ submit: () => submit(code), busy: checking })
      ) : (
        <Button title="Verify" busy={checking} onPress={() => submit(code)} />
      )}
      <Row between wrap>
        <Button
          variant="link"
          title={kind === 'phone' ? 'Change number' : 'Change email'}
          onPress={onChangeContact}
        />
        <Button variant="link" title="Send again" busy={isSending} onPress={resend} />
      </Row>
    </>
  );
}
