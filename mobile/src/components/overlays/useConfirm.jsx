import { ConfirmDialog } from './ConfirmDialog';
import { useLayers } from './Layers';

/**
 * @typedef {object} Question
 * @property {string} title
 * @property {string} [message]
 * @property {ReactNode} [content] Under the message.
 * @property {{ label: string, value?: any, variant?: string }[]} choices A choice's `value` is true by default.
 * @property {string | null} [cancelLabel] Null leaves out the button that only closes.
 */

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
