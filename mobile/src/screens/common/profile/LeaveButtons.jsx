import { useDispatch } from 'react-redux';
import { Button } from '@/components/buttons/Button';
import { FieldError } from '@/components/forms/FieldError';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useQueue } from '@/hooks/useQueue';
import { useUser } from '@/hooks/useUser';
import { isUnsent, mayHaveArrived } from '@/store/queue/entries';
import { signOut, useDeleteAccount } from '@/store/account';
import { countOf } from '@rules/text';

const DELETION_EFFECTS = {
  retailer:
    'Your profile, connections and standing orders are removed, and your pending orders are cancelled.',
  distributor:
    'Your profile, items, connections and shops’ standing orders are removed, and your open orders are cancelled.',
};

const DOUBT = 'One may have got through as the signal dropped: connect first to be sure.';

const unsentQuestion = (unsent) => ({
  title: 'Sign out without sending?',
  message: [
    `${countOf(unsent.length, 'order or request has', 'orders or requests have')} not reached the distributor, and will be deleted from this phone.`,
    ...(unsent.some(mayHaveArrived) ? [DOUBT] : []),
  ].join(' '),
  choices: [{ label: 'Delete and sign out', variant: 'danger' }],
  cancelLabel: 'Stay signed in',
});

const UNSETTLED_QUESTION = {
  title: 'Sign out before it is cancelled?',
  message:
    'Something that you discarded may have reached the distributor. If you sign out now, it will stand.',
  choices: [{ label: 'Sign out anyway', variant: 'danger' }],
  cancelLabel: 'Stay signed in',
};

const deletionQuestion = (role) => ({
  title: 'Delete your account?',
  message: `${DELETION_EFFECTS[role]} Others keep their past orders, under “Deleted account”. This cannot be undone.`,
  choices: [{ label: 'Delete for good', variant: 'danger' }],
  cancelLabel: 'Keep my account',
});

export function LeaveButtons() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { role } = useUser();
  const queue = useQueue();
  const [deleteAccount, deletion] = useDeleteAccount();

  async function leave() {
    const unsent = queue.filter(isUnsent);
    if (queue.some(({ state }) => state === 'discarding') && !(await confirm(UNSETTLED_QUESTION))) return;
    if (unsent.length === 0 || (await confirm(unsentQuestion(unsent)))) dispatch(signOut());
  }

  async function remove() {
    if (await confirm(deletionQuestion(role))) deleteAccount();
  }

  return (
    <>
      <Button variant="outline" icon="log-out-outline" title="Sign out" onPress={leave} />
      <Button variant="dangerLink" title="Delete account" busy={deletion.isLoading} onPress={remove} />
      <FieldError>{deletion.error?.message}</FieldError>
    </>
  );
}
