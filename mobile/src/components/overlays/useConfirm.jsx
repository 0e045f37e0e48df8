import { ConfirmDialog } from './ConfirmDialog';
import { useLayers } from './Layers';

/** Gives `confirm(question)`, which resolves to the chosen value, or to null when the dialog is closed. */
export function useConfirm() {
  const { show, hide } = useLayers();
  return (question) =>
    new Promise((resolve) => {
      // Keyed by title, so that a double tap asks once and acts once.
      const id = `confirm ${question.title}`;
      function answer(value) {
        hide(id);
        resolve(value);
      }
      show(id, <ConfirmDialog {...question} onAnswer={answer} />);
    });
}
