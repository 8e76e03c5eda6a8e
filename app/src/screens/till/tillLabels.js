export function formatDateRange(format, start, end) {
  if (start === end) return format.date(start);
  const isSameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${isSameYear ? format.shortDate(start) : format.date(start)} – ${format.date(end)}`;
}

export function formatPosition(t, { line, sheetName }) {
  return sheetName ? t('till:rows.sheetLine', { line, sheetName }) : t('till:rows.line', { line });
}

export function getColumnLabel(t, table, index) {
  return table.header[index] || t('till:columns.numbered', { number: index + 1 });
}

export function getRoleLabel(t, format, role) {
  return t(`till:roles.${role}`, format.taxTerms);
}

export function getPositionKey({ line, sheetName }) {
  return `${line}/${sheetName}`;
}
