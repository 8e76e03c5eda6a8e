import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { prepareTemporaryFile } from './temporaryFiles';

const PAPER_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
// Only iOS reads this option. Android takes its margins from the document's @page rule.
const MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

export const printer = {
  /** Returns the URI of a PDF named `fileName`, which is the name that its recipient sees. */
  async createPdf({ html, fileName, paperSize = 'a4' }) {
    const { uri } = await printToFileAsync({
      html,
      ...PAPER_POINTS[paperSize],
      margins: MARGIN_POINTS,
    });
    const destination = prepareTemporaryFile(fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
};
