import { chromium } from 'playwright-core';
import which from 'which';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

/** The browser that CHROMIUM_PATH names, or one in a usual place. Undefined when there is none. */
export function findChromium() {
  const places = USUAL_PLACES.map((place) => which.sync(place, { nothrow: true }));
  return process.env.CHROMIUM_PATH || places.find(Boolean);
}

export function launchChromium() {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: QUIET_FLAGS });
}
