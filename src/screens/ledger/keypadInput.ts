export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
] as const;
export type KeypadKey = (typeof KEYPAD_ROWS)[number][number];

// One digit more than the largest amount has, so an oversized amount gets an error, not a truncation.
const PARTIAL_AMOUNT = /^\d{1,9}(\.\d{0,2})?$/;

/** The amount text after `key` is pressed. A key that would make it invalid is ignored. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  const nextText = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  return PARTIAL_AMOUNT.test(nextText) ? nextText : text;
}

/** Groups the rupees and leaves the paise as typed: `₹1,23,456.5`. */
export function formatKeypadText(text: string): string {
  return `₹${(text || '0').replace(/^\d+/, rupees => Number(rupees).toLocaleString('en-IN'))}`;
}
