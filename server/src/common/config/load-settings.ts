import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { plainToInstance } from 'class-transformer';
import { validateSync } from 'class-validator';
import { randomToken } from '../security/tokens';
import { Settings } from './settings';
import { StartupError } from './startup-error';

const LOOPBACK = ['127.0.0.1', 'localhost', '::1'];

const serviceSettings = {
  SMTP: ['SMTP_URL', 'MAIL_FROM'],
  Google: ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  AI: ['AI_BASE_URL', 'AI_MODEL'],
} as const;

export function loadSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const settings = plainToInstance(Settings, Object.fromEntries(given) as object);

  if (!settings.DATABASE_URL) {
    if (!LOOPBACK.includes(settings.HOST)) {
      throw new StartupError(
        'The embedded database serves loopback only. Set DATABASE_URL to use another HOST.',
      );
    }
    settings.TOKEN_SECRET ??= keptSecret(settings.DATA_DIR, 'token-secret');
    settings.ENCRYPTION_SECRET ??= keptSecret(settings.DATA_DIR, 'encryption-secret');
  }

  const faults = validateSync(settings, { whitelist: true, stopAtFirstError: true }).flatMap(
    error => Object.values(error.constraints ?? {}),
  );
  if (faults.length > 0)
    throw new StartupError(['These settings need fixing:', ...faults].join('\n  '));
  settings.PUBLIC_URL ??= `http://localhost:${settings.PORT}`;
  return settings;
}

export function describeMissingServices(settings: Settings): string[] {
  return Object.entries(serviceSettings).flatMap(([service, names]) => {
    const missing = names.filter(name => !settings[name]);
    return missing.length > 0 ? [`${service} is not set up: ${missing.join(' and ')} missing`] : [];
  });
}

function keptSecret(folder: string, name: string): string {
  const path = join(folder, name);
  if (!existsSync(path)) {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    // Linked into place, so that a kill leaves no half secret and a second start overwrites none.
    const unfinished = `${path}.${process.pid}`;
    writeFileSync(unfinished, randomToken(), { mode: 0o600 });
    linkSync(unfinished, path);
    rmSync(unfinished);
  }
  return readFileSync(path, 'utf8');
}
