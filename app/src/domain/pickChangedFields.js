/** Returns the fields of `values` that are not strictly equal to those of `initialValues`. */
export function pickChangedFields(initialValues, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== initialValues[field]),
  );
}
