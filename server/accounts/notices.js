// What an account is told when it loses an email or a number.
import { formatPhone } from '../../rules/contact.js';
import { send } from '../push/send.js';
import { ABOUT_EMAIL, ABOUT_SIGN_IN_PHONE } from '../push/topics.js';

const tell = (tx, { uid }, about, title, body) =>
  send(tx, uid, { title, body, about, target: { type: 'profile', id: uid }, stored: true });

export const tellPhoneUnlinked = (tx, user) =>
  tell(
    tx,
    user,
    ABOUT_SIGN_IN_PHONE,
    'Verify your number again',
    `${formatPhone(user.signInPhone)} was added before your email was verified, so it no longer signs in. If it is yours, verify it in Profile.`,
  );

export const tellPhoneTaken = (tx, user) =>
  tell(
    tx,
    user,
    ABOUT_SIGN_IN_PHONE,
    'Your number no longer signs in here',
    `Another account proved by SMS that ${formatPhone(user.signInPhone)} is theirs. Check your number in Profile.`,
  );

export const tellEmailTaken = (tx, user) =>
  tell(
    tx,
    user,
    ABOUT_EMAIL,
    'Add your own email',
    `Another account proved that ${user.email} is theirs. Your orders are safe. Add your own email in Profile.`,
  );
