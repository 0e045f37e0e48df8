#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { registerBackup } from '../commands/backup.js';
import { registerCopyTo } from '../commands/copy-to.js';
import { registerDemo } from '../commands/demo.js';
import { registerResetPassword } from '../commands/reset-password.js';
import { registerRestore } from '../commands/restore.js';
import { registerServe } from '../commands/serve.js';
import { registerStandingOrders } from '../commands/standing-orders.js';

const COMMANDS = [
  registerServe,
  registerDemo,
  registerStandingOrders,
  registerBackup,
  registerRestore,
  registerCopyTo,
  registerResetPassword,
];

const { description, version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const program = new Command('milk-orders').description(description).version(version);
for (const register of COMMANDS) register(program);

// A host with several addresses fails with one error for each, and no message of its own.
const messageOf = (error) => error.message || error.errors?.[0]?.message || String(error);

await program.parseAsync().catch((error) => program.error(`error: ${messageOf(error).split('\n')[0]}`));
