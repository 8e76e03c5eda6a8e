import { AppError } from '../../domain/AppError';

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 50 * MEGABYTE;
export const MAX_UNZIPPED_BYTES = 150 * MEGABYTE;
export const MAX_ROW_COUNT = 100_000;
/** The header is among this many first rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** Rows of a file, counting those above the header. */
export const MAX_RECORD_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

// Limits of the sale record.
export const MAX_NAME_LENGTH = 200;
export const MAX_MAGNITUDE = 1e12;

export function createTooLargeError(technicalMessage) {
  return new AppError('till_file_too_large', technicalMessage, {
    maxMegabytes: MAX_FILE_BYTES / MEGABYTE,
  });
}

export function createTooManyRowsError() {
  return new AppError('till_too_many_rows', `The file has more than ${MAX_ROW_COUNT} rows`, {
    maxRowCount: MAX_ROW_COUNT,
  });
}

/** Lets a caller refuse a file by its size, before loading it. */
export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw createTooLargeError(`The file has ${byteCount} bytes; the limit is ${MAX_FILE_BYTES}`);
  }
}
