import { Linking } from 'react-native';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { showToast } from '../feedback/toast';

/** Rings `name` on `phone`: a round icon, or a full button when given a `title`. Nothing without a phone. */
export function CallButton({ name, phone, title, ...rest }) {
  if (!phone) return null;

  const call = () =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast({ kind: 'error', text: `This device cannot call. The number is ${phone}.` }),
    );

  return title ? (
    <Button variant="outline" icon="call-outline" title={title} onPress={call} {...rest} />
  ) : (
    <IconButton outlined icon="call-outline" color="accent" label={`Call ${name}`} onPress={call} {...rest} />
  );
}
