const { readdir, readFile } = require('node:fs/promises');
const { basename, join } = require('node:path');
const subsetFont = require('subset-font');
const saveCut = require('./save-cut');

const SOURCES = ['../src', '../../core/src'].map((folder) => join(__dirname, folder));

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_FONT = require.resolve(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`);
const ICON_NAMES = require.resolve(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`);
const TEXT_FONTS = ['500Medium', '700Bold', '800ExtraBold'].map((weight) =>
  require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
);

const range = (first, last) => String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at));

// Latin letters, punctuation and a few signs. The system's font draws anything else, as it does Devanagari.
const TEXT = `${range(0x20, 0x17f)}${range(0x2009, 0x2026)}\u202f₹−→←≈≤≥★✓`;
const TEXT_OPTIONS = { keepFeatures: ['kern', 'calt', 'case', 'ccmp', 'mark', 'tnum'], noHinting: true };

/** Every whole string literal in the source that is an icon's name, with its code point. */
async function iconsInUse() {
  const literals = new Set();
  for (const folder of SOURCES) {
    for (const file of await readdir(folder, { recursive: true })) {
      if (!file.endsWith('.js') || file.endsWith('.test.js')) continue;
      for (const [, word] of (await readFile(join(folder, file), 'utf8')).matchAll(/['"]([a-z0-9-]+)(?=['"])/g))
        literals.add(word);
    }
  }
  return Object.fromEntries(Object.entries(require(ICON_NAMES)).filter(([name]) => literals.has(name)));
}

async function cutFont(path, characters, options) {
  const whole = await readFile(path);
  const cut = async (extension, targetFormat) =>
    saveCut(
      basename(path).replace('ttf', extension),
      await subsetFont(whole, characters, { ...options, targetFormat }),
    );
  return [path, { native: await cut('ttf', 'truetype'), web: await cut('woff2', 'woff2') }];
}

/** Writes the fonts with only the glyphs that the app uses. Gives a map from each original to `{ native, web }`. */
module.exports = async function cutFonts() {
  const icons = await iconsInUse();
  const names = await saveCut(basename(ICON_NAMES), JSON.stringify(icons));
  const fonts = await Promise.all([
    cutFont(ICON_FONT, String.fromCodePoint(...Object.values(icons)), { keepFeatures: [] }),
    ...TEXT_FONTS.map((path) => cutFont(path, TEXT, TEXT_OPTIONS)),
  ]);
  return new Map([[ICON_NAMES, { native: names, web: names }], ...fonts]);
};
