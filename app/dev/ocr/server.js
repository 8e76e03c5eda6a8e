// Stands in for ML Kit in the browser preview. POST an image to /read; the response is
// `{ fragments: [{ text, cornerPoints }] }`, in the coordinates of the deskewed image.
const { createServer } = require('node:http');
const { buffer } = require('node:stream/consumers');
const frenchModel = require('@tesseract.js-data/fra');
const { createWorker, OEM, PSM } = require('tesseract.js');
const { splitIntoFragments } = require('./splitIntoFragments');

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8082;
const MAXIMUM_IMAGE_BYTES = 25 * 1024 * 1024;
const SAUVOLA_THRESHOLDING = '2';

// Passed with each image, since an unreadable one leaves the worker in another segmentation mode.
const RECOGNITION_OPTIONS = {
  rotateAuto: true,
  // The automatic mode drops columns of numbers.
  tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
  // A local threshold keeps the text that lies in a shadow.
  thresholding_method: SAUVOLA_THRESHOLDING,
};

function startWorker() {
  // The French model covers the English alphabet too.
  return createWorker(frenchModel.code, OEM.LSTM_ONLY, {
    langPath: frenchModel.langPath,
    cacheMethod: 'none',
    // Without a handler, tesseract.js also rethrows a rejected job as an uncaught exception.
    errorHandler: (error) => console.error(error),
  });
}

async function readFragments(worker, image) {
  const { data } = await worker.recognize(image, RECOGNITION_OPTIONS, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => splitIntoFragments(line.words));
}

async function handleRequest(worker, request) {
  if (request.method === 'OPTIONS') return { status: 200, body: {} };
  if (request.method !== 'POST' || request.url !== '/read') {
    return { status: 404, body: { message: 'The only route is POST /read' } };
  }
  if (!(Number(request.headers['content-length']) <= MAXIMUM_IMAGE_BYTES)) {
    const message = `Content-Length is required and must not exceed ${MAXIMUM_IMAGE_BYTES}`;
    return { status: 413, body: { message } };
  }
  try {
    return { status: 200, body: { fragments: await readFragments(worker, await buffer(request)) } };
  } catch (error) {
    return { status: 422, body: { message: String(error) } };
  }
}

async function startServer() {
  const worker = await startWorker();
  const server = createServer(async (request, response) => {
    const { status, body } = await handleRequest(worker, request);
    response.writeHead(status, {
      'Content-Type': 'application/json',
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Headers': 'Content-Type',
    });
    response.end(JSON.stringify(body));
  });
  server.listen(Number(process.env.OCR_PORT ?? DEFAULT_PORT), HOST, () => {
    console.log(`listening on ${HOST}:${server.address().port}`);
  });
}

startServer();
