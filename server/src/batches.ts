import {setImmediate} from 'node:timers/promises';

const BATCH_SIZE = 500;

/** Maps `values` batch by batch, in order, and lets other requests run between two batches. */
export async function mapBatches<Value, Result>(
  values: Value[],
  mapBatch: (batch: Value[]) => Result[] | Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) {
      await setImmediate();
    }
    results.push(...(await mapBatch(values.slice(startIndex, startIndex + BATCH_SIZE))));
  }
  return results;
}
