import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** A child process that can be killed, together with its own children, and started again. */
export class ServerProcess {
  output = '';
  private child: ChildProcess | null = null;

  constructor(
    private readonly command: string[],
    private readonly options: SpawnOptions = {},
  ) {}

  start(): void {
    const [file, ...args] = this.command;
    this.child = spawn(file, args, { ...this.options, detached: true });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.on('data', (chunk) => (this.output += chunk));
    }
  }

  /** Gives the process no chance of a clean shutdown. */
  async kill(): Promise<void> {
    const { child } = this;
    this.child = null;
    if (!child?.pid || child.exitCode !== null) return;
    process.kill(-child.pid, this.options.killSignal ?? 'SIGKILL');
    await once(child, 'exit');
  }
}
