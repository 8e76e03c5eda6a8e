import { splitIntoChunks } from '../../domain/collections';

const CHUNK_SIZE = 500;

/**
 * Awaits `processChunk` on each chunk of `entries`.
 * @param {(ratio: number) => Promise<void>} [onProgress] Awaited after each chunk, so that a screen
 *   can paint. It must not await the store.
 */
export async function processInChunks(entries, processChunk, onProgress) {
  const chunks = splitIntoChunks(entries, CHUNK_SIZE);
  for (const [index, chunk] of chunks.entries()) {
    await processChunk(chunk);
    await onProgress?.((index + 1) / chunks.length);
  }
}
