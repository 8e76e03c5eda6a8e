import { sanitizeFileName } from '../../src/services/temporaryFiles';
import { chooseFiles } from './chooseFiles';

async function pickDocument() {
  const [file] = await chooseFiles();
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

async function readBytes(uri) {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Sharing downloads the file. A browser cannot create a PDF, so `x.pdf` arrives as `x.pdf.html`. */
export function createDocumentServices() {
  const fileNamesByUri = new Map();

  function createFileUri(name, parts) {
    const uri = URL.createObjectURL(new Blob(parts));
    fileNamesByUri.set(uri, sanitizeFileName(name));
    return uri;
  }

  async function writeTemporaryFile({ name, content }) {
    return createFileUri(name, [content]);
  }

  function createTemporaryFileWriter(name) {
    const parts = [];
    return { append: async (bytes) => parts.push(bytes), finish: () => createFileUri(name, parts) };
  }

  async function removeTemporaryFiles() {
    fileNamesByUri.forEach((_name, uri) => URL.revokeObjectURL(uri));
    fileNamesByUri.clear();
  }

  async function shareFile({ uri }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileNamesByUri.get(uri) ?? '';
    link.click();
  }

  async function shareText({ text, title = 'Message' }) {
    await shareFile({ uri: await writeTemporaryFile({ name: `${title}.txt`, content: text }) });
  }

  function createPdf({ html, fileName }) {
    return writeTemporaryFile({ name: `${fileName}.html`, content: html });
  }

  return {
    files: {
      pickDocument,
      readBytes,
      writeTemporaryFile,
      createTemporaryFileWriter,
      removeTemporaryFiles,
    },
    printer: { createPdf },
    sharing: { shareFile, shareText },
  };
}
