// Loaded before the server. Tests sign up thousands of people, and a password's hash is dear on purpose.
// It is still real argon2id. Servers that a test starts as a command, and the long run, pay the full cost.
import { createRequire } from 'node:module';
import { IS_LONG_RUN } from './length.js';

const argon2 = createRequire(import.meta.url)('@node-rs/argon2');
const { hash } = argon2;

if (!IS_LONG_RUN) argon2.hash = (password) => hash(password, { memoryCost: 256, timeCost: 1 });
