import { parseArgs } from 'node:util';
import { serveStandIn } from './serve-stand-in';

const { values } = parseArgs({
  options: { port: { type: 'string', default: '3000' }, 'no-seed': { type: 'boolean' } },
});

const { url } = await serveStandIn({ PORT: values.port }, { seeded: !values['no-seed'] });
console.log(`The stand-in is listening on ${url}`);
