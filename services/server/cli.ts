#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { Command, Option } from 'commander';
import { version } from '@/package.json';
import { startStandIn } from '@/services/stand-in/server';
import { serve, type ServeOptions } from './commands/serve';
import { readConfig } from './config';
import { OperatorError } from './errors';
import type { Machine } from './runtime';

const machine: Machine = {
  now: () => new Date(),
  sleep: (ms, signal) => setTimeout(ms, undefined, { signal }),
  print: (line) => console.log(line),
  logs: process.stderr,
};

const webBuild = fileURLToPath(new URL('./web', import.meta.url));
const webRoot = existsSync(webBuild) ? webBuild : null;

/** A second signal finds no handler, and ends the process at once. */
function closeOnSignal(running: { close(): Promise<void> }): void {
  const stop = () => {
    process.off('SIGINT', stop).off('SIGTERM', stop);
    void running.close().then(() => machine.print('Stopped.'));
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

const program = new Command('vuln-intel').version(version);

program
  .command('serve')
  .description('run the API, the web app and the background jobs')
  .addOption(
    new Option('--role <role>', 'run only one part')
      .choices(['api', 'worker', 'both'])
      .default('both'),
  )
  .action(async ({ role }: Pick<ServeOptions, 'role'>) => {
    const server = await serve(readConfig(process.env), machine, { role, webRoot });
    closeOnSignal(server);
    machine.print(server.url ? `Open ${server.url}` : 'The worker is running.');
  });

program
  .command('stand-in')
  .description('serve made-up sources and vendors on this machine, for UPSTREAM_MIRROR')
  .option('--corpus <dir>', 'serve the recorded files in this folder instead')
  .option('--port <port>', 'the port to listen on', Number, 8081)
  .action(async ({ corpus, port }: { corpus?: string; port: number }) => {
    const standIn = await startStandIn({ corpus, port, now: machine.now });
    closeOnSignal(standIn);
    machine.print(`UPSTREAM_MIRROR=${standIn.url}`);
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
