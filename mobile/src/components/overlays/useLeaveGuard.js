import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './useConfirm';

const QUESTION = {
  title: 'Leave without saving?',
  message: 'Your changes will be lost.',
  choices: [{ label: 'Discard changes', variant: 'danger' }],
  cancelLabel: 'Keep editing',
};

/**
 * Asks before a form with unsaved changes is left. Gives `leave()`, which goes back without asking,
 * or with `leave(screen, params)` puts that screen in the form's place.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const finished = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (finished.current || (await confirm(QUESTION))) navigation.dispatch(data.action);
  });

  return (screen, params) => {
    finished.current = true;
    if (screen) navigation.replace(screen, params);
    else navigation.goBack();
  };
}
