// The web app's fonts, cut down to what its source can show.
import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { inAppPackage } from '../lib/expo.js';
import { filesUnder } from '../lib/project.js';

const INTER_WEIGHTS = { '400Regular': 400, '600SemiBold': 600, '700Bold': 700 };
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const between = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

// What the source does not spell out: typed text, and the signs and spaces that Intl writes.
// The system's fonts draw the rest, as they do Devanagari, which Inter lacks.
const EVERYDAY_TEXT = `${between(0x20, 0x7e)}\u00a0\u2009\u202f‘’“”–—…₹₨€£¥`;
// A browser fetches these only once a name has one of them.
const ACCENTED_TEXT = between(0xc0, 0x17f);
const ACCENTED_RANGE = 'U+C0-D6,U+D8-F6,U+F8-17F';

const readSources = () =>
  [...filesUnder('mobile/src'), ...filesUnder('rules').filter((file) => !/[\\/]test[\\/]/.test(file))]
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

/** Each icon whose name is quoted in the source, and its outline, which the tab bar derives. */
function iconsNamedIn(source) {
  const codes = JSON.parse(readFileSync(inAppPackage(`${ICON_SET}/glyphmaps/Ionicons.json`), 'utf8'));
  const quoted = new Set(source.match(/(?<=['"`])[a-z][a-z\d-]*(?=['"`])/g));
  return Object.entries(codes).filter(
    ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
  );
}

const subset = (file, text) =>
  subsetFont(readFileSync(inAppPackage(file)), text, {
    targetFormat: 'woff2',
    noHinting: true,
    keepFeatures: ['kern', 'tnum'],
  });

const fontFace = (family, url, rest) => `@font-face{font-family:${family};src:url(${url});${rest}}`;

const preload = (url) => `<link rel="preload" href="${url}" as="font" crossorigin />`;

/** Stores the fonts with `addAsset(name, bytes)`, which gives an address, and returns the HTML that loads them. */
export async function addFonts(addAsset) {
  const source = readSources();
  const text = EVERYDAY_TEXT + [...new Set(source)].join('');
  const preloaded = [];
  const rules = [];

  for (const [style, weight] of Object.entries(INTER_WEIGHTS)) {
    const family = `Inter_${style}`;
    const file = `@expo-google-fonts/inter/${style}/${family}.ttf`;
    const everyday = addAsset(`${family}.woff2`, await subset(file, text));
    const accented = addAsset(`${family}-accented.woff2`, await subset(file, ACCENTED_TEXT));
    const face = `font-weight:${weight};font-display:swap`;
    preloaded.push(everyday);
    rules.push(
      fontFace(family, everyday, face),
      fontFace(family, accented, `${face};unicode-range:${ACCENTED_RANGE}`),
    );
  }

  const icons = iconsNamedIn(source);
  const glyphs = String.fromCodePoint(...icons.map(([, code]) => code));
  const iconFont = addAsset('Ionicons.woff2', await subset(`${ICON_SET}/Fonts/Ionicons.ttf`, glyphs));
  preloaded.push(iconFont);
  rules.push(
    fontFace('ionicons', iconFont, 'font-display:block'),
    '[data-icon]{font-family:ionicons;line-height:1}',
    ...icons.map(([name, code]) => `[data-icon=${name}]::before{content:"\\${code.toString(16)}"}`),
  );

  return `${preloaded.map(preload).join('')}<style>${rules.join('')}</style>`;
}
