import { chromium } from 'playwright-core';
import which from 'which';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

// This list replaces Playwright's own, so it repeats the parts of that which matter here.
const UNWANTED_FEATURES = [
  // These draw the browser's own bars as hidden pages, at about a second of CPU for each new context.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // These call out to the network.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These change how a page opens or closes.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
];

const QUIET_FLAGS = [
  `--disable-features=${UNWANTED_FEATURES}`,
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

const firstFound = (places) => places.map((place) => which.sync(place, { nothrow: true })).find(Boolean);

/** The browser that CHROMIUM_PATH names, or one in a usual place. Undefined when there is none. */
export const findChromium = (preferred = []) =>
  process.env.CHROMIUM_PATH || firstFound([...preferred, ...USUAL_PLACES]);

function launchOptions(executablePath, flags) {
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: flags };
}

const launch = (executablePath, flags) => chromium.launch(launchOptions(executablePath, flags));

export const launchChromium = () => launch(findChromium(), QUIET_FLAGS);

/** One context on a throwaway profile on disk. Other contexts are private, and keep no compiled code. */
export const launchProfile = (contextOptions) =>
  chromium.launchPersistentContext('', { ...launchOptions(findChromium(), QUIET_FLAGS), ...contextOptions });

/** For tests, whose many short visits cost a fifth less without the browser's own parts and V8's optimiser. */
export const launchLightChromium = () =>
  launch(findChromium(['chromium-headless-shell']), [
    ...QUIET_FLAGS,
    '--js-flags=--no-opt --no-maglev',
    // A context's pages then share the code that V8 has compiled.
    '--process-per-site',
  ]);
