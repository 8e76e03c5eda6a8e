/** Returns the fields of `values` whose JSON differs from that of the same field of `initialValues`. */
export function pickChangedFields(initialValues, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[field]),
    ),
  );
}
