import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs Node with these arguments until it prints the address that `announcement` captures. */
export async function spawnServer(
  args: string[],
  announcement: RegExp,
  env: Record<string, string | undefined> = {},
) {
  const child = spawn(process.execPath, args, {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.setEncoding('utf8').on('data', (text: string) => {
      output = (output + text).slice(-100_000);
      const [, address] = announcement.exec(text) ?? [];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server ended before it was ready:\n${output}`)));
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exited;
  }
  return { url, pid: child.pid, stop, output: () => output };
}
