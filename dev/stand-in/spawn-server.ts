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
  const kill = () => child.kill('SIGKILL');
  process.prependListener('exit', kill);
  const exitCode = once(child, 'exit').then(() => {
    process.off('exit', kill);
    return child.exitCode;
  });
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.setEncoding('utf8').on('data', (text: string) => {
      output = (output + text).slice(-100_000);
      const [, address] = announcement.exec(text) ?? [];
      if (address) resolve(address);
    });
    void exitCode.then(() => reject(new Error(`The server ended before it was ready:\n${output}`)));
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exitCode;
  }
  return { url, pid: child.pid, stop, exitCode, output: () => output };
}
