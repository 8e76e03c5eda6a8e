import { pickChangedFields } from './pickChangedFields';

/** No discount is an empty field. */
export function toFormValues(event) {
  const { name, client, date, venue, notes, validUntil, discountKind } = event;
  const discountValue = event.discountValue || null;
  return { name, client, date, venue, notes, validUntil, discountKind, discountValue };
}

export function fromFormValues(values) {
  return {
    ...values,
    name: values.name.trim(),
    client: values.client.trim(),
    venue: values.venue.trim(),
    notes: values.notes.trim(),
    discountValue: values.discountValue ?? 0,
  };
}

/** The id and the changed fields. A discount's kind and value only make sense together. */
export function pickEventChanges(initialEvent, fields) {
  const changes = pickChangedFields(initialEvent, fields);
  const { discountKind, discountValue } = fields;
  const isDiscountChanged = 'discountKind' in changes || 'discountValue' in changes;
  return {
    id: initialEvent.id,
    ...changes,
    ...(isDiscountChanged && { discountKind, discountValue }),
  };
}
