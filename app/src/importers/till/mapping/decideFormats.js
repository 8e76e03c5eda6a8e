import { listFilledCells } from '../values/getCell';
import { parseDateText, removeTime } from '../values/parseDateTime';
import { findDecimalMark, findFixedDecimalMark } from '../values/parseNumber';

const MONTH_FIRST_COUNTRIES = ['US', 'PH', 'PR'];
const DECIMAL_POINT_COUNTRIES = 'US CA GB IE AU NZ CH LI MX MT PH PR IN SG JP'.split(' ');
const SHORT_DATE = /^(\d\d)[-/.]\d\d[-/.](\d\d)$/;
const MIN_FIXED_DECIMAL_CELL_COUNT = 3;
// This many unambiguous cells settle a column.
const DECISIVE_CELL_COUNT = 100;

// In 26-09-05, 26-09-12, 26-10-30 the year is the part that hardly varies.
function isYearFirst(dateTexts) {
  const matches = dateTexts.map((text) => SHORT_DATE.exec(text)).filter(Boolean);
  const countDistinct = (group) => new Set(matches.map((match) => match[group])).size;
  return countDistinct(1) <= 2 && countDistinct(2) > countDistinct(1) + 1;
}

/** @returns {{ value: import('..').Mapping['dateOrder'], isAmbiguous: boolean }} */
export function decideDateOrder(rows, dateIndex, { country, preferredValue }) {
  const dateCells = [...new Set(listFilledCells(rows, dateIndex))];
  const dateTexts = [...new Set(dateCells.map(removeTime))];
  if (isYearFirst(dateTexts)) return { value: 'yearFirst', isAmbiguous: true };

  let dayFirstCount = 0;
  let monthFirstCount = 0;
  let hasTwoReadings = false;
  for (const text of dateTexts) {
    const dayFirstDate = parseDateText(text, 'dayFirst');
    const monthFirstDate = parseDateText(text, 'monthFirst');
    if (dayFirstDate && monthFirstDate) hasTwoReadings ||= dayFirstDate !== monthFirstDate;
    else if (dayFirstDate) dayFirstCount += 1;
    else if (monthFirstDate) monthFirstCount += 1;
  }
  if (dayFirstCount === monthFirstCount) {
    const countryOrder = MONTH_FIRST_COUNTRIES.includes(country) ? 'monthFirst' : 'dayFirst';
    return {
      value: preferredValue ?? countryOrder,
      isAmbiguous: hasTwoReadings || dayFirstCount > 0,
    };
  }
  return {
    value: dayFirstCount > monthFirstCount ? 'dayFirst' : 'monthFirst',
    isAmbiguous: dayFirstCount > 0 && monthFirstCount > 0,
  };
}

/** @returns {{ value: '.' | ',', isAmbiguous: boolean }} */
export function decideDecimalMark(rows, amountIndexes, { country, preferredValue }) {
  const countByMark = { '.': 0, ',': 0 };
  let hasTwoReadings = false;
  for (const index of amountIndexes) {
    const cells = listFilledCells(rows, index);
    const fixedMark = cells.length >= MIN_FIXED_DECIMAL_CELL_COUNT && findFixedDecimalMark(cells);
    if (fixedMark) countByMark[fixedMark] += 1;
    for (const cell of cells) {
      const separator = findDecimalMark(cell);
      if (separator?.isAmbiguous) hasTwoReadings = true;
      else if (separator) countByMark[separator.mark] += 1;
      if (countByMark['.'] + countByMark[','] >= DECISIVE_CELL_COUNT) break;
    }
  }
  const { '.': pointCount, ',': commaCount } = countByMark;
  if (pointCount === commaCount) {
    const countryMark = DECIMAL_POINT_COUNTRIES.includes(country) ? '.' : ',';
    return { value: preferredValue ?? countryMark, isAmbiguous: hasTwoReadings };
  }
  return {
    value: pointCount > commaCount ? '.' : ',',
    isAmbiguous: hasTwoReadings && Math.min(pointCount, commaCount) !== 0,
  };
}
