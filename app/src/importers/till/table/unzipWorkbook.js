import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { createTooLargeError, MAX_UNZIPPED_BYTES } from '../limits';

const XML_ENTRY = /\.(xml|rels)$/;
// DEFLATE expands at most about 1,000 times, which bounds the work between two size checks.
const CHUNK_BYTE_COUNT = 8192;

function readDeclaredSizes(bytes) {
  const sizeByName = new Map();
  let totalSize = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (XML_ENTRY.test(name)) {
        sizeByName.set(name, originalSize);
        totalSize += originalSize;
      }
      return false;
    },
  });
  if (totalSize > MAX_UNZIPPED_BYTES) {
    throw createTooLargeError(`The workbook unzips to ${totalSize} bytes`);
  }
  return sizeByName;
}

/**
 * Streams the archive, so that an entry that exceeds its declared size is stopped early.
 * @returns {Record<string, Uint8Array>} The XML entries by path.
 */
export function unzipWorkbook(bytes) {
  const sizeByName = readDeclaredSizes(bytes);
  const entries = {};
  const unzip = new Unzip((file) => {
    if (!sizeByName.has(file.name) || entries[file.name]) return;
    const content = new Uint8Array(sizeByName.get(file.name));
    let offset = 0;
    entries[file.name] = content;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      if (offset + chunk.length > content.length) {
        throw createTooLargeError(`Entry ${file.name} exceeds its declared size`);
      }
      content.set(chunk, offset);
      offset += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return entries;
}
