import {MAX_IMPORT_ROW_COUNT, MAX_IMPORT_UNPACKED_BYTES} from '@gallihaat/models/limits';
import {MAX_IMPORT_COLUMN_COUNT} from '@gallihaat/models/priceList';
import fastq from 'fastq';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import type {Readable, Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {fileURLToPath} from 'node:url';
import {ApiError} from '../../http/apiError';
import type {ErrorCode} from '../../http/errorCodes';

export interface SheetRow {
  rowNumber: number;
  /** Trimmed, with single spaces. At least one is not empty. */
  cells: string[];
}

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

/** One line of the reader process's output. */
export type ReaderRecord =
  SheetRow | {sheetName: string} | {errorCode: ErrorCode; values?: Record<string, number>};

/** The header must be among this many leading non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const READER_LIMITS = {
  unpackedByteCount: MAX_IMPORT_UNPACKED_BYTES,
  // One extra row shows that a sheet is over the limit.
  rowCount: HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1,
  columnCount: MAX_IMPORT_COLUMN_COUNT,
  // Longer than any valid name, so that a truncated cell is never imported.
  cellLength: 200,
};
export type ReaderLimits = typeof READER_LIMITS;

const READER_ARGUMENTS = [
  '--max-old-space-size=192',
  '--max-semi-space-size=2',
  fileURLToPath(new URL('sheetReader.process.cjs', import.meta.url)),
  JSON.stringify(READER_LIMITS),
];
const READER_TIMEOUT_MS = 60_000;
const MAX_PROCESS_COUNT = 2;
const MAX_QUEUED_FILE_COUNT = 10;

async function collectSheets(output: Readable): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  let characterCount = 0;
  for await (const line of createInterface(output)) {
    // Cells can share one stored string, so the text can be far larger than the unpacked file.
    characterCount += line.length;
    if (characterCount > MAX_IMPORT_UNPACKED_BYTES) {
      throw new ApiError('IMPORT_UNPACKED_TOO_LARGE', 'Cell text exceeds the unpacked size limit');
    }
    const record = JSON.parse(line) as ReaderRecord;
    if ('errorCode' in record) {
      throw new ApiError(record.errorCode, 'Sheet reader refused file', {values: record.values});
    } else if ('sheetName' in record) {
      sheets.push({name: record.sheetName, rows: []});
    } else {
      sheets.at(-1)?.rows.push(record);
    }
  }
  return sheets.filter(sheet => sheet.rows.length > 0);
}

async function runReaderProcess(content: Buffer): Promise<Sheet[]> {
  const reader = spawn(process.execPath, READER_ARGUMENTS, {
    env: {},
    stdio: ['pipe', 'ignore', 'ignore', 'pipe'],
    timeout: READER_TIMEOUT_MS,
  });
  try {
    const [sheets, [exitCode, signal]] = await Promise.all([
      collectSheets(reader.stdio[3] as Readable),
      once(reader, 'close'),
      pipeline([content], reader.stdin as Writable),
    ]);
    // SIGABRT is the heap limit, and SIGTERM the timeout.
    if (signal) {
      throw new ApiError('IMPORT_TOO_MANY_CELLS', `Sheet reader ended with ${signal}`);
    }
    if (exitCode !== 0) {
      throw new Error(`Sheet reader ended with exitCode ${exitCode}`);
    }
    return sheets;
  } finally {
    reader.kill();
  }
}

const readerQueue = fastq.promise(runReaderProcess, MAX_PROCESS_COUNT);

/**
 * Reads the non-empty sheets of a CSV or XLSX file. A small workbook can expand to billions of
 * cells, and a worker thread that exhausts its heap can abort the server, so a process reads it.
 */
export async function readSheets(content: Buffer): Promise<Sheet[]> {
  if (readerQueue.length() >= MAX_QUEUED_FILE_COUNT) {
    throw new ApiError('IMPORT_BUSY', `${MAX_QUEUED_FILE_COUNT} files are already queued`);
  }
  return readerQueue.push(content);
}
