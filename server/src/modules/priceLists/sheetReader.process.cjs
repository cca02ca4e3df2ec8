// Reads a CSV or XLSX file from stdin and writes one ReaderRecord per line to OUTPUT_DESCRIPTOR.
// It is JavaScript so that plain Node can start it from the source tree and from the build alike.
// CommonJS and synchronous I/O spare it from loading Node's ES module loader and streams.

const fs = require('node:fs');
const util = require('node:util');

/** @import {ReaderLimits, ReaderRecord, Sheet, SheetRow} from './sheetReader' */

const STDIN_DESCRIPTOR = 0;
// Not stdout, which Node makes non-blocking when fflate starts a worker thread.
const OUTPUT_DESCRIPTOR = 3;

const ZIP_SIGNATURE = '504b0304';
// The container of both .xls files and password-protected .xlsx files.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;

/** @type {ReaderLimits} */
const limits = JSON.parse(process.argv[2] ?? '');

class FileError extends Error {
  /** @param {Extract<ReaderRecord, {errorCode: string}>} record */
  constructor(record) {
    super(record.errorCode);
    this.record = record;
  }
}

/** @type {(value: unknown) => string} */
function formatCell(value) {
  // A computed price such as 84.7457 is displayed, and meant, to the paisa.
  const text = String(typeof value === 'number' ? Number(value.toFixed(2)) : (value ?? ''));
  return text
    .replace(/[\u200B\u200E\u200F]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, limits.cellLength);
}

/** @type {(rows: SheetRow[], rowNumber: number, values: unknown[]) => void} */
function appendRow(rows, rowNumber, values) {
  if (rows.length >= limits.rowCount) {
    return;
  }
  const cells = values.slice(0, limits.columnCount).map(formatCell);
  const cellCount = cells.findLastIndex(cell => cell !== '') + 1;
  if (cellCount > 0) {
    rows.push({rowNumber, cells: cells.slice(0, cellCount)});
  }
}

/** @type {(content: Buffer) => Promise<Sheet[]>} */
async function readWorkbook(content) {
  const fflate = require('fflate');
  // Unlike the Node entry point, this one inflates no entry beyond its declared size.
  const xlsxReader = require('read-excel-file/universal');

  let unpackedByteCount = 0;
  fflate.unzipSync(content, {
    filter: entry => {
      unpackedByteCount += Math.max(entry.originalSize, entry.size);
      return false;
    },
  });
  if (unpackedByteCount > limits.unpackedByteCount) {
    throw new FileError({errorCode: 'IMPORT_UNPACKED_TOO_LARGE'});
  }

  return (await xlsxReader.default(content)).map(({sheet, data}) => {
    /** @type {SheetRow[]} */
    const rows = [];
    data.forEach((values, index) => appendRow(rows, index + 1, values));
    return {name: formatCell(sheet), rows};
  });
}

/** @type {(content: Buffer) => string} */
function decodeText(content) {
  try {
    return new util.TextDecoder('utf-8', {fatal: true}).decode(content);
  } catch {
    throw new FileError({errorCode: 'IMPORT_FILE_NOT_UTF8'});
  }
}

/**
 * The size of the largest set of `rows` that have the same number of cells, and at least two.
 * @type {(rows: string[][]) => number}
 */
function countUniformRows(rows) {
  const rowCountsByWidth = new Map();
  for (const {length} of rows.filter(row => row.length > 1)) {
    rowCountsByWidth.set(length, (rowCountsByWidth.get(length) ?? 0) + 1);
  }
  return Math.max(0, ...rowCountsByWidth.values());
}

/** @type {(content: Buffer) => Sheet[]} */
function readCsv(content) {
  const Papa = require('papaparse');
  const text = decodeText(content).replace(/\r\n?/g, '\n');

  // Papa Parse guesses from the first ten rows only, which title rows mislead.
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter => {
    const {data, errors} = Papa.parse(sample, {delimiter});
    return countUniformRows(data) - Math.sign(errors.length);
  });

  /** @type {SheetRow[]} */
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter: DELIMITERS[scores.indexOf(Math.max(...scores))],
    step: ({data, errors}) => {
      rowNumber += 1;
      // A misplaced quote merges the rows after it into one cell.
      if (errors.length > 0) {
        throw new FileError({errorCode: 'IMPORT_MALFORMED_QUOTES', values: {rowNumber}});
      }
      appendRow(rows, rowNumber, data);
    },
  });
  return [{name: '', rows}];
}

/** @type {(content: Buffer) => Promise<ReaderRecord[]>} */
async function readRecords(content) {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    return [{errorCode: 'IMPORT_FILE_LEGACY_EXCEL'}];
  }
  try {
    const sheets = signature === ZIP_SIGNATURE ? await readWorkbook(content) : readCsv(content);
    return sheets.flatMap(({name, rows}) => [{sheetName: name}, ...rows]);
  } catch (error) {
    return [error instanceof FileError ? error.record : {errorCode: 'IMPORT_FILE_UNREADABLE'}];
  }
}

readRecords(fs.readFileSync(STDIN_DESCRIPTOR)).then(records => {
  for (const record of records) {
    fs.writeFileSync(OUTPUT_DESCRIPTOR, `${JSON.stringify(record)}\n`);
  }
});
