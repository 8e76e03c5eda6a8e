import { v5 as createNameBasedUuid } from 'uuid';

// Stored ids depend on this value and on the encoding of `parts`: neither may ever change.
const ID_NAMESPACE = '6f1c2a0e-5b7d-4c39-9a41-d2e8b3f07c55';

/** Returns the same UUID on every device for the same `parts`, so that their records merge. */
export function deriveId(...parts) {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}
