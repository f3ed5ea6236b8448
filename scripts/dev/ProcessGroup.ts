import { spawn } from 'node:child_process';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_TIMEOUT_MS = 15_000;

interface ProcessOptions {
  cwd: string;
  /** Added to the environment of this process. */
  env: Record<string, string | undefined>;
}

/** Node processes that end together: when one of them exits, or this process is told to stop. */
export class ProcessGroup {
  private readonly abortController = new AbortController();
  /** Aborted when the group starts to stop. */
  readonly signal = this.abortController.signal;

  constructor() {
    for (const signalName of STOP_SIGNALS) process.on(signalName, () => this.stopAll(0));
  }

  startProcess(name: string, nodeArguments: string[], { cwd, env }: ProcessOptions): void {
    const child = spawn(process.execPath, nodeArguments, {
      cwd,
      env: { ...process.env, ...env },
      stdio: 'inherit',
    });
    child.on('exit', (exitCode, signalName) => {
      const wasKilled = signalName !== null && signalName !== 'SIGINT';
      if (wasKilled && !this.signal.aborted) console.error(`${name} was ended by ${signalName}.`);
      this.stopAll(exitCode ?? Number(wasKilled));
    });
    this.signal.addEventListener('abort', () => {
      child.kill();
      setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS).unref();
    });
  }

  /** The first call determines the exit code of this process. */
  private stopAll(exitCode: number): void {
    process.exitCode ??= exitCode;
    this.abortController.abort();
  }
}
