import {unzipSync, Zip} from 'fflate';
import {randomUUID} from 'node:crypto';
import {crc32, deflateRawSync} from 'node:zlib';
import {createTestImage} from '../imageFixtures';
import {buildWorkbook} from '../priceListFixtures';

export const KB = 1024;
export const MB = 1024 * KB;

const DEFLATE_METHOD = 8;

/** `fields` with an extra property that makes its JSON exactly `byteCount` bytes. */
export function padJson(fields, byteCount) {
  const unpaddedByteCount = JSON.stringify({...fields, padding: ''}).length;
  return {...fields, padding: 'a'.repeat(byteCount - unpaddedByteCount)};
}

export function buildSizedMessage(threadId, byteCount) {
  return padJson({id: randomUUID(), threadId, type: 'text', body: 'Namaste'}, byteCount);
}

/** A decoder ignores the zero bytes after the end of the image. */
export async function buildSizedJpeg(byteCount) {
  return Buffer.concat([await createTestImage().jpeg().toBuffer()], byteCount);
}

export function buildSizedCsv(byteCount) {
  return 'Name,Price,Remark\nOnion,45,'.padEnd(byteCount, 'a');
}

/** Compresses with zlib, which is many times faster than fflate on tens of megabytes. */
function buildZip(entries) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [filename, content] of Object.entries(entries)) {
    const entry = {
      filename,
      size: content.length,
      crc: crc32(content),
      compression: DEFLATE_METHOD,
    };
    zip.add(entry);
    entry.ondata(null, deflateRawSync(content, {level: 1}), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

/** A workbook of one item whose entries unpack to exactly `byteCount` bytes. */
export function buildSizedWorkbook(byteCount) {
  const entries = unzipSync(
    buildWorkbook({
      Items: [
        ['Name', 'Price'],
        ['Onion', 45],
      ],
    }),
  );
  const padding = new Uint8Array(byteCount - Buffer.concat(Object.values(entries)).length);
  return buildZip({...entries, 'padding.bin': padding});
}
