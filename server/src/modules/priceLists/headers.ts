import type {ColumnMapping} from '@gallihaat/models/priceList';
import {normalizeWord} from '@gallihaat/models/shoppingList/vocabulary';
import {splitUnitSuffix} from './unitCell';

export type ColumnRole = keyof ColumnMapping;

// Words that do not change what a column holds: "Price (Rs, incl. GST)", "Rate per unit".
const NEUTRAL_WORDS =
  /\b(?:in )?(?:rs|inr|rupees)\b|\bin ₹|\b(?:inc|incl|including|inclusive|with)\.? ?(?:of )?(?:gst|tax|taxes)\b|(?:\bper |\/ ?)unit\b|रुपये|रुपए|रु(?![\p{L}\p{M}])/gu;

function buildPatterns(...sources: string[]): RegExp[] {
  return sources.map(source => new RegExp(`^(?:${source.replace(/\s/g, '')})$`, 'u'));
}

const ITEM = `(?:items?|products?|articles?|goods|books?|dish|dishes|vegetables?|fruits?|medicines?|
  services?|commodity|stockitem|menuitem|saman|samaan|वस्तू|वस्तु|सामान|माल|मालाचे|आइटम|उत्पाद|उत्पादन|पदार्थ|भाजी|सब्जी)`;
const NAME = '(?:name|naam|title|नाम|नाव)';
const DESCRIPTION = `description(?:of${ITEM})? | विवरण | तपशील`;
const ITEM_DESCRIPTION = `${ITEM}(?:description|desc|details)`;
const PRICE = '(?:prices?|rates?|bhav|bhaav|daam|kimat|keemat|भाव|दर|दाम|रेट|कीमत|किंमत|किमत|मूल्य)';

/**
 * The headers of each role, best first, without spaces or punctuation. A price header must match
 * whole, so a purchase, cost, wholesale or tax column is never a candidate.
 */
const HEADER_PATTERNS: Record<ColumnRole, RegExp[]> = {
  name: buildPatterns(
    `${ITEM}(?:का|चे)?${NAME} | nameof(?:the)?${ITEM}`,
    NAME,
    `${ITEM_DESCRIPTION} | particulars?`,
    ITEM,
    DESCRIPTION,
  ),
  price: buildPatterns(
    `(?:unit|item)?(?:s|sales?|sell|selling|retail|our|बिक्री|विक्री|विक्रीचा|विक्रीची|विक्रय)${PRICE} | sp`,
    `(?:new|offer|final|discounted|todays?|आजका|आजचा|नया|नवीन)${PRICE}`,
    `(?:unit|list|net|regular|variant|${ITEM})?${PRICE}`,
    `(?:default|${ITEM})?mrp${PRICE}? | maximumretailprice | एमआरपी`,
  ),
  unit: buildPatterns(
    '(?:base|primary|sales?|selling)(?:measuring)?unitx?',
    'units? | unitname | unitofmeasure(?:ment)? | measuringunit | uom | uqc | per | इकाई | एकक | यूनिट | युनिट',
    'packsize | packing | पैकिंग | पॅकिंग',
  ),
};

const DESCRIPTION_PATTERNS = buildPatterns(DESCRIPTION, ITEM_DESCRIPTION);

function normalizeHeader(header: string): string {
  const spacedHeader = normalizeWord(header.normalize('NFC')).replaceAll('_', ' ');
  return splitUnitSuffix(spacedHeader)
    .text.replace(NEUTRAL_WORDS, '')
    .replace(/[^\p{L}\p{M}%]/gu, '');
}

/** Lower is better. Returns -1 when `header` does not name a column of `role`. */
export function rankHeader(header: string, role: ColumnRole): number {
  const letters = normalizeHeader(header);
  return HEADER_PATTERNS[role].findIndex(pattern => pattern.test(letters));
}

/** True for "Description" and "Item description": the name in some files, extra text in others. */
export function isDescriptionHeader(header: string): boolean {
  const letters = normalizeHeader(header);
  return DESCRIPTION_PATTERNS.some(pattern => pattern.test(letters));
}
