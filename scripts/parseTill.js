// Runs the app's till importer with the mapping that it proposes, and prints the result as JSON.
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseRows, proposeMapping, readTillFile } from '../app/src/importers/till';

const USAGE = 'Usage: npm run -s parse:till -- FILE [--country FR] [--verbose]';

async function printTillFile() {
  const { values: options, positionals } = parseArgs({
    options: { country: { type: 'string', default: 'FR' }, verbose: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  const table = await readTillFile(await readFile(positionals[0]));
  const mapping = proposeMapping(table, { country: options.country.toUpperCase() });
  const result = parseRows(table, mapping);
  for (const choice of mapping.ambiguities) {
    const value = mapping[choice === 'priceBasis' ? 'columns' : choice];
    console.error(`Ambiguous ${choice}: assumed ${JSON.stringify(value)}`);
  }
  const summary = {
    rows: result.rows.map(({ date, name, qty, totalTTC }) => ({ date, name, qty, totalTTC })),
    rejectedLines: result.rejectedRows.map(({ line }) => line),
  };
  const output = options.verbose ? { header: table.header, mapping, ...result } : summary;
  console.log(JSON.stringify(output, null, 2));
}

printTillFile().catch((error) => {
  console.error(error.code ? `${error.code}: ${error.message}` : error.message);
  process.exitCode = 1;
});
