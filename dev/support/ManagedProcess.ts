import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { SetupError } from '../../server/src/settings';
import { waitUntil } from './waitUntil';

const runningProcesses = new Set<ManagedProcess>();
process.once('exit', () => {
  for (const runningProcess of runningProcesses) runningProcess.sendSignal('SIGKILL');
});

/** A restartable child process. It inherits only PATH, and is killed when this process exits. */
export class ManagedProcess {
  /** The stdout and stderr lines of every run so far. */
  readonly outputLines: string[] = [];
  private child: ChildProcess | undefined;
  private exitCode: Promise<number | null> = Promise.resolve(null);
  private firstLineIndex = 0;

  constructor(
    private readonly command: string,
    private readonly commandArguments: string[],
    private readonly environment: Record<string, string> = {},
  ) {}

  get isRunning(): boolean {
    return runningProcesses.has(this);
  }

  async start(): Promise<void> {
    const child = spawn(this.command, this.commandArguments, {
      env: { PATH: process.env.PATH, ...this.environment },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    await once(child, 'spawn').catch(() => {
      throw new SetupError(`"${this.command}" is not on PATH. See docs/development.md.`);
    });
    this.child = child;
    this.firstLineIndex = this.outputLines.length;
    runningProcesses.add(this);
    for (const input of [child.stdout, child.stderr])
      createInterface({ input }).on('line', (line) => this.outputLines.push(line));
    this.exitCode = once(child, 'close').then(() => {
      runningProcesses.delete(this);
      return child.exitCode;
    });
  }

  /** Resolves once the current run has printed `text`. Rejects when it exits first. */
  waitForOutput(text: string): Promise<void> {
    return waitUntil(`${this.command} prints "${text}"`, () => {
      const output = this.outputLines.slice(this.firstLineIndex).join('\n');
      if (output.includes(text)) return true;
      if (!this.isRunning) throw new Error(`${this.command} exited before it printed "${text}":\n${output}`);
      return false;
    });
  }

  /** Returns the exit code, or null when a signal ended the process. */
  waitForExit(): Promise<number | null> {
    return this.exitCode;
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child?.kill(signal);
  }

  stop(signal: NodeJS.Signals): Promise<number | null> {
    this.sendSignal(signal);
    return this.exitCode;
  }
}
