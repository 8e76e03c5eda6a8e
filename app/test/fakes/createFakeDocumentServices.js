/**
 * Records output in `printer.printedDocuments` ({html, fileName, uri}), `sharing.sharedFiles`
 * ({uri, mimeType, title, name, content}) and `sharing.sharedTexts` ({text, title}). A PDF's content
 * is its HTML. `files.setPickedDocument({name, bytes})` sets what the user picks; null cancels.
 */
export function createFakeDocumentServices() {
  const filesByUri = new Map();
  const printedDocuments = [];
  const sharedFiles = [];
  const sharedTexts = [];
  let pickedDocument = null;

  async function writeTemporaryFile({ name, content }) {
    const uri = `file:///cache/${encodeURIComponent(name)}`;
    filesByUri.set(uri, { name, content });
    return uri;
  }

  async function createPdf({ html, fileName }) {
    const uri = await writeTemporaryFile({ name: fileName, content: html });
    printedDocuments.push({ html, fileName, uri });
    return uri;
  }

  async function pickDocument() {
    if (!pickedDocument) return null;
    const { name, bytes } = pickedDocument;
    return { name, size: bytes.length, readBytes: async () => bytes };
  }

  return {
    files: {
      pickDocument,
      writeTemporaryFile,
      removeTemporaryFiles: async () => filesByUri.clear(),
      listTemporaryFiles: () => [...filesByUri.values()],
      setPickedDocument(document) {
        pickedDocument = document;
      },
    },
    printer: { createPdf, printedDocuments },
    sharing: {
      sharedFiles,
      sharedTexts,
      async shareFile(options) {
        sharedFiles.push({ ...options, ...filesByUri.get(options.uri) });
      },
      async shareText(options) {
        sharedTexts.push(options);
      },
    },
  };
}
