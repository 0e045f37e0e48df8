import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { useAwaitedCode } from '@/hooks/useAwaitedCode';
import { useForm } from '@/hooks/useForm';
import { useRequestCode, useSignInOptions } from '@/store/api/auth';
import { formatPhone, readEmail, readPhone } from '@rules/contact';
import { CodeEntry } from './CodeEntry';
import { EmailField } from './EmailField';
import { PhoneField, useLikelyRegion } from './PhoneField';

function NotSentBanner({ kind }) {
  const { data: options } = useSignInOptions();
  if (kind === 'phone' && options?.sms === false) {
    return <Banner text="This server sends no SMS. Only whoever runs it can read you the code." />;
  }
  if (kind === 'email' && options?.mail === false) {
    return <Banner text="This server sends no mail. Only whoever runs it can read you the code." />;
  }
  return null;
}

/**
 * Asks for a number or an email, sends it a code and takes that.
 * @param {object} props
 * @param {'phone' | 'email'} props.kind
 * @param {string} props.purpose As in AwaitedCode.
 * @param {(proof: object) => Promise<object | undefined>} props.check Takes `{ phone, code }` or `{ email, code }`,
 *   and resolves to an error, or to nothing.
 * @param {Function} [props.children] As in CodeEntry.
 */
export function ContactByCode({ kind, purpose, initial, hideLabel, check, children }) {
  const [awaited, setAwaited] = useAwaitedCode();
  const resumed = awaited?.purpose === purpose && awaited?.kind === kind ? awaited.to : null;
  const [sentTo, setSentTo] = useState(resumed);
  const likelyRegion = useLikelyRegion();
  const first = resumed ?? initial ?? '';
  const form = useForm(
    { to: kind === 'phone' ? formatPhone(first) : first, region: null },
    {
      to: (text, { region }) =>
        kind === 'phone' ? readPhone(text, region ?? likelyRegion) : readEmail(text),
    },
  );
  const [requestCode, { isLoading }] = useRequestCode();

  async function sendTo(to) {
    const { error } = await requestCode({ [kind]: to });
    if (error) return error;
    setAwaited({ purpose, kind, to });
    setSentTo(to);
    return undefined;
  }

  async function send() {
    const to = form.read()?.to;
    const error = to && (await sendTo(to));
    if (error) form.refuse(error, 'to');
  }

  async function checkCode(code) {
    const error = await check({ [kind]: sentTo, code });
    if (!error) setAwaited(undefined);
    return error;
  }

  function changeContact() {
    setAwaited(undefined);
    setSentTo(null);
  }

  if (sentTo) {
    return (
      <>
        <NotSentBanner kind={kind} />
        <CodeEntry
          kind={kind}
          to={sentTo}
          check={checkCode}
          sendAgain={() => sendTo(sentTo)}
          isSending={isLoading}
          onChangeContact={changeContact}
        >
          {children}
        </CodeEntry>
      </>
    );
  }
  return (
    <>
      <NotSentBanner kind={kind} />
      {kind === 'phone' ? (
        <PhoneField
          label="Mobile number"
          hideLabel={hideLabel}
          placeholder={hideLabel ? 'Mobile number' : undefined}
          region={form.values.region ?? likelyRegion}
          onChangeRegion={(region) => form.set('region', region)}
          onSubmitEditing={send}
          {...form.field('to')}
        />
      ) : (
        <EmailField onSubmitEditing={send} {...form.field('to')} />
      )}
      <Button title="Send code" busy={isLoading} onPress={send} />
    </>
  );
}
