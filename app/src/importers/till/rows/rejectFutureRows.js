function toRejectedRow({ line, sheetName, date }) {
  return { line, sheetName, reason: 'future_date', value: date };
}

/** Moves the rows of a `parseRows` result that are dated after `today` to its `rejectedRows`. */
export function rejectFutureRows({ rows, rejectedRows, skippedRows }, today) {
  const futureRows = rows.filter((row) => row.date > today).map(toRejectedRow);
  return {
    rows: rows.filter((row) => row.date <= today),
    rejectedRows: [...rejectedRows, ...futureRows].sort((left, right) => left.line - right.line),
    skippedRows,
  };
}
