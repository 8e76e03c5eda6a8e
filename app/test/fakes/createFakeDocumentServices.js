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

  function storeFile({ name, content }) {
    const uri = `file:///cache/${encodeURIComponent(name)}`;
    filesByUri.set(uri, { name, content });
    return uri;
  }

  function createTemporaryFileWriter(name) {
    const parts = [];
    return {
      append: async (bytes) => parts.push(bytes),
      finish: () => storeFile({ name, content: Buffer.concat(parts) }),
    };
  }

  async function createPdf({ html, fileName }) {
    const uri = storeFile({ name: fileName, content: html });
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
      writeTemporaryFile: async (options) => storeFile(options),
      createTemporaryFileWriter,
      // The fake image store returns data URIs.
      readBytes: async (uri) => Buffer.from(uri.split(',')[1], 'base64'),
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
