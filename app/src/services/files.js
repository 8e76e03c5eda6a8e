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

  removeTemporaryFiles,
};
