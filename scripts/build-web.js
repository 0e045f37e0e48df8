import { main } from './lib/project.js';
import { buildWebApp } from './web/build.js';

await main(buildWebApp);
