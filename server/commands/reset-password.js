import pino from 'pino';
import { readEmail, readOptionalPhone } from '../../rules/contact.js';
import { readSettings } from '../settings.js';

function valueOf({ value, problem }) {
  if (problem) throw new Error(problem);
  return value;
}

export function registerResetPassword(program) {
  program
    .command('reset-password')
    .description("print a new password for an account, and end that account's sessions")
    .argument('<email>', 'the email that the account signs in with')
    .option('--phone <number>', 'the lost number of an account without an email, which then gets this one')
    .action(async (text, options) => {
      const settings = readSettings();
      const email = valueOf(readEmail(text));
      const phone = valueOf(readOptionalPhone(options.phone, settings.PHONE_REGION));
      const { resetPassword } = await import('../accounts/recovery.js');
      const { openContext } = await import('../context.js');
      const context = await openContext({ settings, log: pino(pino.destination(2)) });
      const reset = await resetPassword(context, { email, phone }).finally(() => context.close());
      const account = reset.businessName ? `${reset.businessName} (${email})` : email;
      console.error(`${account} is signed out everywhere. Its new password is:`);
      console.log(reset.password);
    });
}
