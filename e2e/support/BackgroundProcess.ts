import { spawn, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { PROJECT_DIRECTORY } from '../../scripts/common/project';
import type { Environment } from '../../server/src/config/environment';
import { createEnvironment } from './environment';

export class BackgroundProcess {
  /** Standard output and standard error, interleaved. */
  output = '';
  /** Settles once the process has exited and no descendant holds its output open. */
  readonly exitCode: Promise<number | null>;

  private readonly child: ChildProcess;
  private readonly events = new EventEmitter();
  private isClosed = false;

  constructor(command: string, args: string[], variables: Environment) {
    this.child = spawn(command, args, {
      cwd: PROJECT_DIRECTORY,
      env: createEnvironment(variables),
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => {
        this.output += text;
        this.events.emit('change');
      });
    }
    this.exitCode = once(this.child, 'close').then(() => {
      this.isClosed = true;
      this.events.emit('change');
      return this.child.exitCode;
    });
  }

  async waitForOutput(pattern: RegExp): Promise<RegExpExecArray> {
    for (;;) {
      const match = pattern.exec(this.output);
      if (match) return match;
      if (this.isClosed)
        throw new Error(`The process exited before printing ${pattern}:\n${this.output}`);
      await once(this.events, 'change');
    }
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }
}
