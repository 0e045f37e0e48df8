import pino from 'pino';
import { readEmail } from '../../rules/contact.js';
import { readSettings } from '../settings.js';

export function registerResetPassword(program) {
  program
    .command('reset-password')
    .description("print a new password for an account, and end that account's sessions")
    .argument('<email>', 'the email that the account signs in with')
    .action(async (text) => {
      const { value: email, problem } = readEmail(text);
      if (problem) throw new Error(problem);
      const { resetPassword } = await import('../accounts/recovery.js');
      const { openContext } = await import('../context.js');
      const context = await openContext({ settings: readSettings(), log: pino(pino.destination(2)) });
      const password = await resetPassword(context, email).finally(() => context.close());
      if (!password) throw new Error(`No account has the email ${email}`);
      console.error(`${email} is signed out everywhere. Its new password is:`);
      console.log(password);
    });
}
