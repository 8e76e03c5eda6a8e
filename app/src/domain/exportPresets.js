import { getPeriod, getPreviousPeriod } from './periods';

/** Returns the current and the previous month, quarter and year, each with a `key`. */
export function listExportPresets(today) {
  return ['month', 'quarter', 'year'].flatMap((kind) => {
    const period = getPeriod(kind, today);
    return [
      { ...getPreviousPeriod(period), key: `previous.${kind}` },
      { ...period, key: `current.${kind}` },
    ];
  });
}
