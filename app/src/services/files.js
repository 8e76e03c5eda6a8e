import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { prepareTemporaryFile, removeTemporaryFiles } from './temporaryFiles';

export const files = {
  /**
   * Offers every file type, because Android providers give CSV files inconsistent MIME types.
   * @returns {Promise<{name: string, size: number, readBytes: () => Promise<Uint8Array>} | null>}
   */
  async pickDocument() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
  },

  /**
   * @param {{name: string, content: string | Uint8Array}} options A string is written as UTF-8.
   * @returns {Promise<string>} The file's URI.
   */
  async writeTemporaryFile({ name, content }) {
    const file = prepareTemporaryFile(name);
    await file.write(content);
    return file.uri;
  },

  /**
   * Starts an empty temporary file, for content that is too large to hold in memory.
   * @returns {{append: (bytes: Uint8Array) => Promise<void>, finish: () => string}} `finish`
   *   returns the file's URI.
   */
  createTemporaryFileWriter(name) {
    const file = prepareTemporaryFile(name);
    file.create({ overwrite: true });
    return { append: (bytes) => file.write(bytes, { append: true }), finish: () => file.uri };
  },

  /** @returns {Promise<Uint8Array>} The content of the local file at `uri`. */
  readBytes: (uri) => new File(uri).bytes(),

  removeTemporaryFiles,
};
