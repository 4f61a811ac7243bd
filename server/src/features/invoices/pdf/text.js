import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

const SCRIPT_FONTS = Object.fromEntries(
  ['Bengali', 'Gujarati', 'Gurmukhi', 'Kannada', 'Malayalam', 'Oriya', 'Tamil', 'Telugu'].map((script) => [
    script,
    `noto-sans-${script.toLowerCase()}/400Regular/NotoSans${script}_400Regular.ttf`,
  ]),
);
// Noto Sans itself covers Latin, the rupee sign and Devanagari.
const REGULAR = 'noto-sans/400Regular/NotoSans_400Regular.ttf';
const BOLD = 'noto-sans/700Bold/NotoSans_700Bold.ttf';

const LINE_HEIGHT = 1.45;
const BASELINE = 1.05;

// A font shapes one script at a time, and pdfkit has no font fallback, so text is drawn in runs of a single script.
const SCRIPTS = ['Devanagari', ...Object.keys(SCRIPT_FONTS)];
const SCRIPT_RUN = new RegExp(
  [
    ...SCRIPTS.map((script) => `(?<${script}>\\p{sc=${script}}[\\p{sc=${script}}\\p{Join_Control}]*)`),
    `[^${SCRIPTS.map((script) => `\\p{sc=${script}}`).join('')}]+`,
  ].join('|'),
  'gu',
);

const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });

// Parsing a font costs more than drawing an invoice, so each is parsed once for the life of the thread.
const parsedFonts = new Map();
function fontAt(path) {
  if (!parsedFonts.has(path)) parsedFonts.set(path, openSync(resolve(`@expo-google-fonts/${path}`)));
  return parsedFonts.get(path);
}

function measuredRuns(doc, text, { size, bold }) {
  return [...text.matchAll(SCRIPT_RUN)].map(({ 0: run, groups }) => {
    const script = SCRIPTS.find((name) => groups[name]);
    const font = fontAt(SCRIPT_FONTS[script] ?? (bold ? BOLD : REGULAR));
    return { run, font, width: doc.font(font, size).widthOfString(run) };
  });
}

const widthOf = (runs) => runs.reduce((total, run) => total + run.width, 0);

/** Breaks at spaces, and inside a word only when the word alone is too wide. */
function wrap(doc, text, width, style) {
  const fits = (candidate) => widthOf(measuredRuns(doc, candidate.trimEnd(), style)) <= width;
  const words = text.match(/\S+ ?/g) ?? [];
  const pieces = words.flatMap((word) => (fits(word) ? word : Array.from(graphemes.segment(word), (g) => g.segment)));
  const lines = [];
  for (const piece of pieces) {
    if (lines.length > 0 && fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map((line) => measuredRuns(doc, line.trimEnd(), style));
}

/**
 * Lays out paragraphs (`{ text, size, bold?, colour }`) in a column, so that a caller can know the height first.
 * Paragraphs with no text are left out.
 */
export function textBlock(doc, paragraphs, { width, align = 'left' }) {
  const lines = paragraphs
    .filter(({ text }) => text)
    .flatMap(({ text, ...style }) =>
      wrap(doc, text.replace(/[\s\p{Cc}]+/gu, ' '), width, style).map((runs) => ({ runs, ...style })),
    );
  return {
    height: lines.reduce((total, line) => total + line.size * LINE_HEIGHT, 0),
    draw(left, top) {
      let y = top;
      for (const { runs, size, colour } of lines) {
        let x = align === 'right' ? left + width - widthOf(runs) : left;
        for (const { run, font, width: runWidth } of runs) {
          doc.font(font, size).fillColor(colour);
          doc.text(run, x, y + size * BASELINE, { lineBreak: false, baseline: 'alphabetic' });
          x += runWidth;
        }
        y += size * LINE_HEIGHT;
      }
    },
  };
}
