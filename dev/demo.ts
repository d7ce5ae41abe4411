import { parseArgs } from 'node:util';
import { Settings } from '../server/src/common/config/settings';
import { PREVIEW_PATH } from './stand-in/controls/preview.controls';
import { serveStandIn } from './stand-in/serve-stand-in';

const { values } = parseArgs({
  options: { port: { type: 'string', default: '3000' }, 'no-seed': { type: 'boolean' } },
});

const { app, url } = await serveStandIn({ PORT: values.port }, { seeded: !values['no-seed'] });
app.get(Settings).OAUTH_RETURN_URL = url + PREVIEW_PATH;
console.log(`Open Shopbell at ${url}`);
