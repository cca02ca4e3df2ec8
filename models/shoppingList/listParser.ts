import {convertToLatinDigits} from '../text';
import {parseListEntry, type ListEntry} from './entryParser';
import {findMeasures, findUnitWord, splitAtMeasures} from './measures';
import {isPackagedGood} from './packagedGoods';
import {tokenizeText, trimFillers, type Token} from './tokens';
import {CONJUNCTIONS, MESSAGE_WORDS} from './vocabulary';

// Direction marks and the word joiner, which WhatsApp puts around its list markers.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

// "[12/03, 10:15 am] Aai: " in copied messages, and "12/03/27, 10:15 - Aai: " in exported chats.
const MESSAGE_HEADER =
  /^(?:\[\d[^\]]{6,30}\]|\d{1,2}\/\d{1,2}\/\d{2,4}, [^-]{4,12}-) [^:]{1,40}:\s*/;

const BULLET = /^(?:[-–—•◦▪●*>_~\s]|\[[ x]?\])+/i;
const LIST_MARKER = /^(?:\(?(?:[\d०-९]{1,3}|[a-z])\)|[\d०-९]{1,3}[.:](?![\d०-९])|\d\uFE0F?\u20E3)/i;
const INLINE_LIST_MARKER = /\s(?=[\d०-९]{1,2}[.)] ?[^\s\d०-९,])/g;

// A comma groups digits in "1,000", and in "1,500" at the start of a line.
const ENTRY_SEPARATOR = /[;|।]|(?<!^\d),(?!000)|,(?!\d{3})/;

function splitLines(text: string): string[] {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .split(/[\r\n]+/)
    .map(line => line.replace(/\s+/g, ' ').trim().replace(MESSAGE_HEADER, '').replace(BULLET, ''))
    .flatMap(line => (LIST_MARKER.test(line) ? line.split(INLINE_LIST_MARKER) : line));
}

function isGreeting(text: string): boolean {
  return tokenizeText(text).every(token => token.isFiller || MESSAGE_WORDS.has(token.word));
}

/** Removes "Grocery list:" before the entries, and a heading such as "Sabzi:" on its own line. */
function removeHeading(line: string): string {
  const colonIndex = line.indexOf(':');
  if (colonIndex === -1) {
    return line;
  }
  const [heading, rest] = [line.slice(0, colonIndex), line.slice(colonIndex + 1)];
  const isAlone = tokenizeText(rest).length === 0 && parseListEntry(heading).qty === null;
  return isAlone || isGreeting(heading) ? rest : line;
}

/**
 * Removes numbering that looks like a quantity, as in "1 kanda 2 kg" and "1.2 kg kanda". It counts
 * as numbering only when the lines count up from 1 and some line has a quantity of its own.
 */
function removeBareNumbering(lines: string[]): string[] {
  const rests = lines.flatMap((line, index) => {
    const marker = new RegExp(`^${index + 1}(?: ?- ?|[. ])`).exec(convertToLatinDigits(line));
    return marker ? line.slice(marker[0].length) : [];
  });
  const isNumbered =
    lines.length > 1 &&
    rests.length === lines.length &&
    rests.every(rest => !findUnitWord(tokenizeText(rest)[0]?.word ?? '')) &&
    rests.some(rest => parseListEntry(rest).qty !== null && !parseListEntry(rest).packSize) &&
    !lines.every(line => /^\d+\.(?:5|25|75)0* ?[^\d\s]/.test(convertToLatinDigits(line)));
  return isNumbered ? rests : lines;
}

function splitAtConjunctions(text: string): string[] {
  const conjunctions = tokenizeText(text).filter(token => CONJUNCTIONS.has(token.word));
  const startOffsets = [0, ...conjunctions.map(token => token.end)];
  return startOffsets.map((start, index) => text.slice(start, conjunctions[index]?.start));
}

function hasName(tokens: Token[]): boolean {
  return tokens.some(token => !token.isFiller && !findUnitWord(token.word));
}

/** Splits "2 kg kanda 1 kg batata", in which quantities and names alternate without separators. */
function splitUnseparatedEntries(text: string): string[] {
  const tokens = trimFillers(tokenizeText(text));
  const measures = findMeasures(text, tokens);
  const [hasNameBefore, ...hasNameAfter] = splitAtMeasures(tokens, measures).map(hasName);
  const isAlternating =
    hasNameAfter.slice(0, -1).every(Boolean) && hasNameBefore !== hasNameAfter.at(-1);
  // "Amul 100g butter 2 packets" and "2 pen 10 wale blue" alternate too, but are one entry.
  const isOneEntry =
    measures.length === 2 &&
    (isPackagedGood(tokens.slice(0, measures[1]?.startIndex)) ||
      measures.some(measure => measure.unit === 'rupee'));
  if (measures.length < 2 || !isAlternating || isOneEntry) {
    return [text];
  }
  const splitOffsets = hasNameBefore
    ? measures.slice(0, -1).map(measure => tokens[measure.endIndex]?.start)
    : measures.slice(1).map(measure => tokens[measure.startIndex]?.start);
  return [0, ...splitOffsets].map((start, index) => text.slice(start, splitOffsets[index]));
}

function removeGreetings(texts: string[]): string[] {
  return texts.map(text => text.trim()).filter(text => !isGreeting(text));
}

/** Parses a list as people write it in a message. Only greetings and headings yield no entry. */
export function parseShoppingList(text: string): ListEntry[] {
  const lines = removeBareNumbering(removeGreetings(splitLines(text).map(removeHeading)));
  const entryTexts = lines
    .flatMap(line => line.split(ENTRY_SEPARATOR))
    .map(part => part.replace(BULLET, '').replace(LIST_MARKER, ''))
    .flatMap(splitAtConjunctions)
    .flatMap(splitUnseparatedEntries);

  const entries: ListEntry[] = [];
  for (const entryText of removeGreetings(entryTexts)) {
    const entry = parseListEntry(entryText);
    const previous = entries.at(-1);
    const isQuantityOnly = entry.productName === '' && tokenizeText(entryText)[0]?.start === 0;
    // In "kanda, 2 kg" the quantity belongs to the entry before it.
    const joinedEntry =
      isQuantityOnly && previous?.qty === null
        ? parseListEntry(`${previous.text} ${entry.text}`)
        : null;
    if (joinedEntry?.qty) {
      entries[entries.length - 1] = joinedEntry;
    } else {
      entries.push(entry);
    }
  }
  return entries;
}
