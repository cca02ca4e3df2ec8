import {Readable} from 'node:stream';
import Papa from 'papaparse';

export const EXPORT_BATCH_SIZE = 500;

// Without it, Excel decodes the file in the system's legacy code page and garbles Devanagari.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet would evaluate as a formula, or convert to a number and lose digits of.
const UNSAFE_TEXT = /^[=+\-@\t\r]|^\d{12,}$|^0\d+$/;

type Cell = string | number | null;

interface CsvSource<SourceRow> {
  /** Maps each column's header to the function that reads its cell. */
  columns: Record<string, (row: SourceRow) => Cell>;
  /** Reads up to EXPORT_BATCH_SIZE rows that follow `lastRow`. */
  readBatch: (lastRow?: SourceRow) => Promise<SourceRow[]>;
}

function formatLines(rows: Cell[][]): string {
  return `${Papa.unparse(rows, {escapeFormulae: UNSAFE_TEXT})}\r\n`;
}

/**
 * Streams a CSV file one batch at a time, at the speed of the client. No database connection is held
 * between batches, so a slow download cannot exhaust the pool.
 */
export async function createCsvStream<SourceRow>({
  columns,
  readBatch,
}: CsvSource<SourceRow>): Promise<Readable> {
  const cellReaders = Object.values(columns);
  // Read before the response starts, so that a failure still gets an error status.
  let batch = await readBatch();

  async function* generateChunks(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + formatLines([Object.keys(columns)]);
    while (batch.length > 0) {
      yield formatLines(batch.map(row => cellReaders.map(readCell => readCell(row))));
      batch = await readBatch(batch.at(-1));
    }
  }
  return Readable.from(generateChunks(), {objectMode: false});
}
