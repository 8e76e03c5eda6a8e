import { Directory, File, Paths } from 'expo-file-system';

// expo-file-system does not percent-encode `[`, `]` or `^`, which Android's URI parser rejects.
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]^\p{Cc}]/gu;
// A file name holds 255 bytes, and a character takes up to 4.
const MAX_STEM_LENGTH = 60;

function getTemporaryDirectory() {
  return new Directory(Paths.cache, 'shared');
}

/** @param {string} name Ends with an extension, and may contain any text that a user typed. */
export function sanitizeFileName(name) {
  const safeName = name.replace(RESERVED_CHARACTERS, '-');
  const [, stem, extension = ''] = safeName.match(/^(.*?)(\.\w+)?$/s);
  return [...stem].slice(0, MAX_STEM_LENGTH).join('') + extension;
}

/** Returns a reference to the file `name` in a directory that exists. */
export function prepareTemporaryFile(name) {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return new File(directory, sanitizeFileName(name));
}

export async function removeTemporaryFiles() {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}
