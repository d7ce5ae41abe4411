// Builds each phone's release bundle, compiles it as the native builds do, and checks what is inside.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

const NEVER_SHIPPED = /^(dev|test|server)[\\/]|^(?!node_modules).*\.test\.[jt]sx?$/;

const hermesBuilds = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
};

const folder = mkdtempSync(join(tmpdir(), 'shopbell-bundles-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

const run = (program, args) =>
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });

const modulesOf = ({ sections, sources }) =>
  sections?.flatMap(({ map }) => modulesOf(map)) ?? sources.map(source => relative('.', source));

/** Gives the paths of the modules inside. */
function bundle(platform, file) {
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'assets-dest': folder,
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  run(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...flags]);
  return modulesOf(JSON.parse(readFileSync(`${file}.map`, 'utf8')));
}

function compile(file) {
  const machine = `${process.platform}-${process.arch}`;
  if (!hermesBuilds[machine]) return `NOT compiled, since hermesc has no build for ${machine}`;
  const hermesc = `node_modules/hermes-compiler/hermesc/${hermesBuilds[machine]}/hermesc`;
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${file}.hbc`, file]);
  return `${(statSync(`${file}.hbc`).size / 1e6).toFixed(1)} MB of bytecode`;
}

for (const platform of ['android', 'ios']) {
  const file = join(folder, `${platform}.js`);
  const modules = bundle(platform, file);
  if (!modules.includes('App.tsx'))
    throw new Error(`The ${platform} source map does not list App.tsx`);
  const strays = modules.filter(path => NEVER_SHIPPED.test(path));
  if (strays.length > 0)
    throw new Error(`The ${platform} bundle must not hold:\n${strays.join('\n')}`);
  console.log(`${platform}: ${modules.length} modules, ${compile(file)}`);
}
