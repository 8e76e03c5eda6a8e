const getNextMonth = (month) => (month % 12) + 1;

/**
 * Groups months (1 to 12) into runs `{first, last}`, which may span the new year.
 * All twelve months, like none, give no run.
 */
export function listMonthRanges(months) {
  const followingMonths = months.map(getNextMonth);
  return months
    .filter((month) => !followingMonths.includes(month))
    .map((first) => {
      let last = first;
      while (months.includes(getNextMonth(last))) last = getNextMonth(last);
      return { first, last };
    });
}
