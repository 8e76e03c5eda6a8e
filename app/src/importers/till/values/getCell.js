/** Returns '' when `columnIndex` is null or past the end of a short row. */
export function getCell(row, columnIndex) {
  return columnIndex === null ? '' : (row.cells[columnIndex] ?? '');
}

export function listFilledCells(rows, columnIndex) {
  return rows.map((row) => getCell(row, columnIndex)).filter((cell) => cell !== '');
}
