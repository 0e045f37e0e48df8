// In a browser, a tap's first frame shows only the number. The form takes it in, by `commit`, just after.
import { flushSync } from 'react-dom';
import { Keyboard } from 'react-native';
import { afterNextFrame } from '../base/afterFrame';

// On iOS, only a focus made during the tap itself opens the keyboard.
const MUST_FOCUS_IN_TAP = CSS.supports('-webkit-touch-callout', 'none');

let waiting = null;

function catchUp() {
  const work = waiting;
  waiting = null;
  if (work) flushSync(work);
}

// However slow the phone, whatever the shop does next finds the form up to date.
for (const type of ['pointerdown', 'pointerup', 'click', 'keydown', 'beforeinput']) {
  window.addEventListener(type, catchUp, true);
}

function afterAnswer(work) {
  catchUp();
  waiting = work;
  afterNextFrame(catchUp);
}

export function answerStep(input, quantity, commit) {
  afterAnswer(() => {
    Keyboard.dismiss();
    commit();
  });
  if (input.current) input.current.value = quantity;
}

export const answerAdd = MUST_FOCUS_IN_TAP ? (commit) => commit() : afterAnswer;
