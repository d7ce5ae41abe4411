const { readFileSync } = require('node:fs');

const appLayers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  '(theme|i18n|utils)',
];
const app = `^(App\\.tsx|index\\.js|config\\.ts|(${appLayers.join('|')})/)`;
const tests = '\\.test\\.tsx?$';

// The order of the server's features is that of the imports array in app.module.ts.
const [, moduleList] = /imports: \[([^\]]+)\]/.exec(
  readFileSync('server/src/app.module.ts', 'utf8'),
);
const features = moduleList
  .match(/\w+(?=Module)/g)
  .map(name => name.replace(/\B[A-Z]/g, '-$&').toLowerCase());
const serverLayers = ['common', 'integrations', ...features]
  .reverse()
  .map(name => `server/src/${name}`);

const downwardsOnly = layers =>
  layers.slice(1).map((layer, place) => ({
    name: `${layer} imports only what is below it`,
    from: { path: `^${layer}/`, pathNot: tests },
    to: { path: `^(${layers.slice(0, place + 1).join('|')})/`, pathNot: '^navigation/types\\.ts' },
  }));

const forbidden = [
  { name: 'no cycles', from: { pathNot: '^(dev|test)/' }, to: { circular: true } },
  {
    name: 'product code imports no dev or test code',
    from: { path: [app, '^(shared|server)/'], pathNot: tests },
    to: { path: '^(dev|test)/' },
  },
  { name: 'the app imports no server code', from: { path: app }, to: { path: '^server/' } },
  { name: 'the server imports no app code', from: { path: '^server/' }, to: { path: app } },
  {
    name: 'shared stands alone',
    from: { path: '^shared/', pathNot: tests },
    to: { path: [app, '^server/'] },
  },
  {
    name: 'components know no server data',
    from: { path: '^components/' },
    to: { path: '^(hooks|contexts)/' },
  },
  ...downwardsOnly(appLayers),
  ...downwardsOnly(serverLayers),
];

module.exports = {
  forbidden: forbidden.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    exclude: '(^|/)(node_modules|dist|android|ios)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
