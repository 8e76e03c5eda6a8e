import { sanitizeFileName } from '../../src/services/temporaryFiles';
import { chooseFiles } from './chooseFiles';

async function pickDocument() {
  const [file] = await chooseFiles();
  if (!file) return null;
  const readBytes = async () => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, size: file.size, readBytes };
}

/** Sharing downloads the file. A browser cannot create a PDF, so `x.pdf` arrives as `x.pdf.html`. */
export function createDocumentServices() {
  const fileNamesByUri = new Map();

  async function writeTemporaryFile({ name, content }) {
    const uri = URL.createObjectURL(new Blob([content]));
    fileNamesByUri.set(uri, sanitizeFileName(name));
    return uri;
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
    files: { pickDocument, writeTemporaryFile, removeTemporaryFiles },
    printer: { createPdf },
    sharing: { shareFile, shareText },
  };
}
