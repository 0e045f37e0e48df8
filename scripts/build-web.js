import { buildWebApp } from './lib/expo.js';
import { main } from './lib/project.js';

await main(buildWebApp);
