import {getColumnLetter, type FileLayout} from '@gallihaat/models/priceList';

const MAX_SAMPLE_LENGTH = 24;

/** `F · Sale price · 120`: the column's letter, header and first value. */
export function formatColumnLabel({index, header, sample}: FileLayout['columns'][number]): string {
  const shortSample =
    sample.length > MAX_SAMPLE_LENGTH ? `${sample.slice(0, MAX_SAMPLE_LENGTH)}…` : sample;
  return [getColumnLetter(index), header, shortSample].filter(Boolean).join(' · ');
}

/** The header of the column at `columnIndex`, or its letter when it has none. */
export function getColumnName({columns}: FileLayout, columnIndex: number): string {
  return columns.find(({index}) => index === columnIndex)?.header || getColumnLetter(columnIndex);
}
