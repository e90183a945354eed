import { execFile } from 'node:child_process';
import type { Writable } from 'node:stream';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { PROJECT_DIRECTORY } from './settings';

/**
 * concurrently signals a whole process tree, and Celery never exits when its pool receives SIGTERM
 * together with its main process. An interrupted build resumes at the next start.
 */
const STOP_SIGNAL = 'SIGKILL';

export interface ProcessGroup {
  /** Resolves when every process has ended, with whether they all succeeded. */
  exited: Promise<boolean>;
  stop(): Promise<void>;
}

/** Starts `commands` with prefixed output. When one of them ends, the others are stopped. */
export function startProcesses(
  commands: ConcurrentlyCommandInput[],
  output?: Writable,
): ProcessGroup {
  const group = concurrently(commands, {
    cwd: PROJECT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    killSignal: STOP_SIGNAL,
    outputStream: output,
    prefixColors: ['auto'],
  });
  const exited = group.result.then(
    () => true,
    () => false,
  );
  return {
    exited,
    async stop() {
      group.commands.forEach((command) => command.kill(STOP_SIGNAL));
      await exited;
    },
  };
}

/** Runs a command to its end and returns its standard output. Rejects with its standard error. */
export function runCommand(
  [file, ...args]: [string, ...string[]],
  env = process.env,
): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(file, args, { cwd: PROJECT_DIRECTORY, env }, (error, stdout, stderr) => {
      if (error) {
        reject(new Error(stderr.trim() || error.message));
      } else {
        resolve(stdout.trim());
      }
    });
  });
}

/** Prints `error` without a stack trace, and makes this process exit with status 1. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
