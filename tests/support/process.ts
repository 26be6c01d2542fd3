import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiClient, signInWith } from './api';

/** Polls until `check` gives something truthy, and returns that. A check that throws is tried again. */
export async function until<T>(what: string, check: () => T | Promise<T>, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  let problem: unknown;
  while (Date.now() < deadline) {
    try {
      const result = await check();
      if (result) return result;
    } catch (error) {
      problem = error;
    }
    await sleep(50);
  }
  throw new Error(`Gave up waiting for ${what}`, { cause: problem });
}

let built = false;

function builtCli() {
  if (!built) execFileSync(process.execPath, ['build.mjs', 'server'], { stdio: 'ignore' });
  built = true;
  return 'dist/cli.mjs';
}

/** The variables of a real process. It must have a mirror, so that it never reaches a real service. */
export type ProcessEnv = { UPSTREAM_MIRROR: string } & Record<string, string | undefined>;

/** Starts `vuln-intel` as a process that inherits no setting from this one. */
export function spawnCli(args: string[], env: ProcessEnv, { cli = builtCli(), cwd = '.' } = {}) {
  const child = spawn(process.execPath, [cli, ...args], {
    cwd,
    env: { PATH: process.env.PATH, NODE_OPTIONS: process.env.CLI_NODE_OPTIONS, PORT: '0', ...env },
  });
  const killChild = () => child.kill('SIGKILL');
  process.on('exit', killChild);
  const printed: string[] = [];
  const logs: string[] = [];
  createInterface(child.stdout).on('line', (line) => printed.push(line));
  createInterface(child.stderr).on('line', (line) => logs.push(line));

  let peakMb = 0;
  const peakMemoryMb = () => {
    try {
      const status = fs.readFileSync(`/proc/${child.pid}/status`, 'utf8');
      peakMb = Math.round(Number(/VmHWM:\s+(\d+)/.exec(status)?.[1] ?? peakMb * 1024) / 1024);
    } catch {
      // The process has ended, or this is not Linux: the last reading stands.
    }
    return peakMb;
  };
  const sampler = setInterval(peakMemoryMb, 200).unref();
  const exited = once(child, 'close').then(([code]) => {
    clearInterval(sampler);
    process.off('exit', killChild);
    return code as number | null;
  });

  return {
    printed,
    logs,
    exited,
    peakMemoryMb,
    /** Signals the process and waits for its exit code; SIGKILL is `kill -9`. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
    /** The first printed line that matches. Fails, with the logs, if the process ends first. */
    async line(pattern: RegExp, timeoutMs = 120_000) {
      const find = () => printed.find((line) => pattern.test(line));
      await until(`a line like ${pattern}`, () => find() ?? child.exitCode !== null, timeoutMs);
      if (!find()) throw new Error(`The process ended (${await exited}):\n${logs.join('\n')}`);
      return find() as string;
    },
  };
}

/** Runs a command to its end. */
export async function runCli(...parameters: Parameters<typeof spawnCli>) {
  const started = performance.now();
  const cli = spawnCli(...parameters);
  const code = await cli.exited;
  return { ...cli, code, seconds: (performance.now() - started) / 1000 };
}

/** `vuln-intel serve` on a free port, ready for requests. Unless `--role api`, it polls and syncs. */
export async function serveCli(env: ProcessEnv, args: string[] = []) {
  const cli = spawnCli(['serve', ...args], env);
  const url = (await cli.line(/^Open http/)).slice('Open '.length);
  return {
    ...cli,
    url,
    anonymous: apiClient(url),
    signIn: (email: string) => signInWith(url, cli.printed, email),
  };
}
