import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { CodeBoxes } from '@/components/forms/CodeBoxes';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/feedback/toast';
import { useRequestCode } from '@/store/api/auth';
import { formatPhone } from '@rules/contact';
import { LIMITS } from '@rules/limits';

/** Takes the code that was just sent to `phone`. `check(code)` resolves to an error, or to nothing. */
export function CodeEntry({ phone, check, onChangeNumber }) {
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState();
  const [checking, setChecking] = useState(false);
  const [requestCode, { isLoading: resending }] = useRequestCode();

  function type(next) {
    setCode(next);
    setProblem(undefined);
  }

  async function submit(typed) {
    if (typed.length < LIMITS.smsCodeDigits) return setProblem(`Enter all ${LIMITS.smsCodeDigits} digits`);
    setChecking(true);
    setProblem((await check(typed))?.message);
    return setChecking(false);
  }

  async function resend() {
    const { error } = await requestCode({ phone });
    if (error) return setProblem(error.message);
    type('');
    return showToast({ text: 'A new code is on its way' });
  }

  return (
    <>
      <Text color="secondary" align="center">
        Enter the code sent to <Text variant="strong">{formatPhone(phone)}</Text>
      </Text>
      <CodeBoxes autoFocus value={code} onChange={type} onComplete={submit} error={problem} />
      <Button title="Verify" busy={checking} onPress={() => submit(code)} />
      <Row between wrap>
        <Button variant="link" title="Change number" onPress={onChangeNumber} />
        <Button variant="link" title="Send again" busy={resending} onPress={resend} />
      </Row>
    </>
  );
}
