import { SECOND } from '@shopbell/shared/durations';
import { timeOnce } from '../bench/timing';
import { ApiClient } from '../stand-in/client';
import { startBuiltServer, type BuiltServer, type Environment } from './built-server';
import type { Report } from './report';

const API = 'serve --no-worker';
const COMMANDS = [API, 'worker', API, 'worker'];
/** Jobs are given 20 seconds to finish. */
const LONGEST_SHUTDOWN = 30 * SECOND;

interface Member extends BuiltServer {
  command: string;
}

/** Two API processes and two workers. */
export class Fleet {
  /** Oldest first. One that is told to end leaves at once. */
  private readonly members = new Set<Member>();
  private calls = 0;

  constructor(
    private readonly env: Environment,
    private readonly report: Report,
  ) {}

  async start(): Promise<void> {
    for (const command of COMMANDS) await this.add(command);
  }

  /** Takes the living API processes in turn, as a load balancer would. */
  as(token: string): ApiClient {
    const apis = [...this.members].filter(({ command }) => command === API);
    const api = apis[this.calls++ % apis.length];
    if (!api) throw new Error('No API process is running');
    return new ApiClient(api.url, token);
  }

  async killAndReplaceOldest(): Promise<void> {
    const [oldest] = this.members;
    if (!oldest) throw new Error('No process is running');
    await this.end(oldest, 'SIGKILL');
    this.report.count(`kills of "${oldest.command}"`);
    await this.add(oldest.command);
  }

  async shutDown(): Promise<void> {
    for (const member of this.members) {
      const took = await timeOnce(() => this.end(member, 'SIGTERM'));
      this.report.forbid(`"${member.command}" on SIGTERM`, {
        'ended with a failure': (await member.exitCode) !== 0,
        'took too long': took > LONGEST_SHUTDOWN,
      });
    }
  }

  private async add(command: string): Promise<void> {
    const member = { ...(await startBuiltServer(command, this.env)), command };
    this.members.add(member);
    void member.exitCode.then(() =>
      this.report.forbid(`"${command}"`, { 'died by itself': this.members.delete(member) }),
    );
  }

  private end(member: Member, signal: NodeJS.Signals): Promise<void> {
    this.members.delete(member);
    return member.stop(signal);
  }
}
