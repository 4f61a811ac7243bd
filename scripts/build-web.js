import { main } from './lib/run.js';
import { buildWebApp } from './lib/web-build.js';

await main(buildWebApp);
