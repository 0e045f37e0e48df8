#!/usr/bin/env node
import { readdirSync, readFileSync } from 'node:fs';
import { Command } from 'commander';

const { description, version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const program = new Command('milk-orders').description(description).version(version);

const folder = new URL('../commands/', import.meta.url);
for (const file of readdirSync(folder)) {
  for (const [name, register] of Object.entries(await import(new URL(file, folder)))) {
    if (name.startsWith('register')) register(program);
  }
}

// A host with several addresses fails with one error for each, and no message of its own.
const messageOf = (error) => error.message || error.errors?.[0]?.message || String(error);

await program.parseAsync().catch((error) => program.error(`error: ${messageOf(error).split('\n')[0]}`));
