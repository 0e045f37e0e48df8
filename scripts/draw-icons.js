// Draws the app's icons into mobile/assets and mobile/public from the logo's paths. Run it after changing the logo.
import { readFileSync } from 'node:fs';
import { launchChromium } from './lib/chromium.js';
import { inProject } from './lib/project.js';

const logo = JSON.parse(readFileSync(inProject('mobile/src/constants/logo.json'), 'utf8'));
const { expo } = JSON.parse(readFileSync(inProject('mobile/app.json'), 'utf8'));

const BLUE = expo.android.adaptiveIcon.backgroundColor;
const WHITE = '#FFFFFF';

// `share` is the part of the picture's side that the logo takes. Android crops an adaptive icon to about 0.6.
const ICONS = [
  { file: 'assets/icon.png', side: 1024, share: 0.66, ink: WHITE, ground: BLUE },
  { file: 'assets/adaptive-icon.png', side: 1024, share: 0.46, ink: WHITE },
  { file: 'assets/splash.png', side: 512, share: 0.66, ink: BLUE },
  { file: 'public/favicon.png', side: 64, share: 1, ink: BLUE },
  { file: 'assets/notification-icon.png', side: 96, share: 1, ink: WHITE },
  { file: 'public/icon-180.png', side: 180, share: 0.66, ink: WHITE, ground: BLUE },
  { file: 'public/icon-192.png', side: 192, share: 0.66, ink: WHITE, ground: BLUE },
  { file: 'public/icon-512.png', side: 512, share: 0.66, ink: WHITE, ground: BLUE },
  { file: 'public/icon-maskable.png', side: 512, share: 0.56, ink: WHITE, ground: BLUE },
];

// The shine is cut out, because Android keeps only the outline of notification and themed icons.
const pageFor = ({ side, share, ink, ground = 'transparent' }) => `
  <body style="margin: 0; height: ${side}px; display: grid; place-items: center; background: ${ground}">
    <svg width="${side * share}" height="${side * share}" viewBox="${logo.viewBox}">
      <mask id="drop">
        <path d="${logo.drop}" fill="white" />
        <path d="${logo.shine}" fill="none" stroke="black" stroke-width="3.5" stroke-linecap="round" />
      </mask>
      <rect width="100%" height="100%" fill="${ink}" mask="url(#drop)" />
    </svg>
  </body>`;

const browser = await launchChromium();
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setViewportSize({ width: icon.side, height: icon.side });
  await page.setContent(pageFor(icon));
  await page.screenshot({ path: inProject('mobile', icon.file), omitBackground: !icon.ground });
}
await browser.close();
