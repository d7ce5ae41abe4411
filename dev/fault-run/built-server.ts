import { spawnServer } from '../stand-in/spawn-server';

export const COMMAND = 'server/dist/cli.js';

export type Environment = Record<string, string>;

/** Runs a `shopbell` command until it is ready. A worker has no address, and its `url` means nothing. */
export const startBuiltServer = (command: string, env: Environment) =>
  spawnServer(
    [COMMAND, ...command.split(' ')],
    command === 'worker' ? /(taking jobs)/ : /listening on ([^"]+)/,
    { ...env, PORT: '0', LOG_LEVEL: 'info' },
  );

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;
