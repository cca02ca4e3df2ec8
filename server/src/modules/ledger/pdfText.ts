import {create as parseFont} from 'fontkit';
import {readFileSync} from 'node:fs';
import {DATA_DIRECTORY} from '../../paths';

const FONT_NAMES = ['Mukta-Regular', 'Mukta-SemiBold'] as const;

function loadFont(name: string): PDFKit.Mixins.PDFFontSource {
  const font: unknown = parseFont(readFileSync(new URL(`fonts/${name}.ttf`, DATA_DIRECTORY)));
  // pdfkit also takes a fontkit font, which @types/pdfkit does not declare.
  return font as PDFKit.Mixins.PDFFontSource;
}

// Parsing a font's shaping tables blocks the event loop, so all documents share the parsed fonts.
const FONTS = FONT_NAMES.map(name => ({name, source: loadFont(name)}));

export interface TextStyle {
  fontName: (typeof FONT_NAMES)[number];
  fontSize: number;
  color: string;
}

export interface TextColumn {
  x: number;
  width: number;
  align?: 'left' | 'right';
}

// Mukta has no glyphs for emoji, their modifiers or control characters.
const UNPRINTABLE_CHARACTERS =
  /(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\uFE0F)\u200D?|\p{Cc}/gu;
const LATIN_TO_DEVANAGARI_BOUNDARY =
  /(?<=\p{Script=Latin}[^ \p{Script=Devanagari}]*)(?=\p{Script=Devanagari})/u;

/**
 * pdfkit shapes each word by the script of its first letter, which leaves the Devanagari of
 * "2kgमिरची" unshaped. Each returned run must be drawn by its own call.
 */
export function splitScriptRuns(text: string): string[] {
  return text
    .replace(UNPRINTABLE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .split(LATIN_TO_DEVANAGARI_BOUNDARY);
}

export function registerFonts(document: PDFKit.PDFDocument): void {
  for (const {name, source} of FONTS) {
    document.registerFont(name, source);
  }
}

export function measureTextHeight(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  {width}: TextColumn,
): number {
  document.font(style.fontName).fontSize(style.fontSize);
  const spacedText = splitScriptRuns(text).join(' ');
  return document.widthOfString(spacedText) <= width
    ? document.currentLineHeight(true)
    : document.heightOfString(spacedText, {width});
}

/** Draws wrapped text from `y` down, and returns the y coordinate below it. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  {x, width, align}: TextColumn,
  y: number,
): number {
  const runs = splitScriptRuns(text);
  document.font(style.fontName).fontSize(style.fontSize).fillColor(style.color);
  const spacedText = runs.join(' ');
  const spareWidth = width - document.widthOfString(spacedText);
  // pdfkit's line wrapper doubles the cost of drawing text that needs no wrapping.
  if (runs.length === 1 && spareWidth >= 0) {
    document.text(spacedText, align === 'right' ? x + spareWidth : x, y, {lineBreak: false});
    return y + document.currentLineHeight(true);
  }
  document.x = x;
  document.y = y;
  runs.forEach((run, index) => {
    document.text(run, {width, align, continued: index < runs.length - 1});
  });
  return document.y;
}
