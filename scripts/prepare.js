// npm skips "prepack" when it installs from a git address, so "prepare" builds the web app then.
// It also runs on every install in a checkout, where that build would only be a delay.
import { resolve, sep } from 'node:path';
import { inProject } from './lib/project.js';

const startedInCheckout = (resolve(process.env.INIT_CWD) + sep).startsWith(resolve(inProject()) + sep);

// Imported only then, since an install without development packages lacks what the build needs.
if (!startedInCheckout) await import('./build-web.js');
