import { PASSWORD } from '../../server/test/support/people.js';

async function submitEmail(phone, email, password, button) {
  await phone.type('Email', email);
  await phone.type('Password', password);
  await phone.tap(button);
}

export async function signUpByEmail(phone, email) {
  await phone.tap('Email', 'tab');
  await phone.tap('New here? Create an account');
  await submitEmail(phone, email, PASSWORD, 'Create account');
}

export async function signInByEmail(phone, email, password = PASSWORD) {
  await phone.tap('Email', 'tab');
  await submitEmail(phone, email, password, 'Sign in');
}

/** Asks for a code for the number or email on show, and types the one that arrives among these messages. */
export async function enterCode(phone, messages) {
  await phone.tap('Send code');
  await phone.field('Code').waitFor();
  await phone.field('Code').fill(messages.at(-1).code);
}

export const enterSmsCode = (phone, server) => enterCode(phone, server.context.sms.sent);

export async function fillRoleSetup(phone, { role, businessName, phone: contactPhone }) {
  await phone.tap(new RegExp(`^${role}`), 'radio');
  await phone.type('Business name', businessName);
  if (contactPhone) await phone.type('Contact phone', contactPhone);
  await phone.tap('Continue');
}
