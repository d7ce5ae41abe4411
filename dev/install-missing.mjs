import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = path => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

// npm writes its own copy of the lock file a moment before or after the project's.
if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json') - 5000) {
  execSync('npm ci --include=dev --no-audit --no-fund', { stdio: 'inherit' });
}
