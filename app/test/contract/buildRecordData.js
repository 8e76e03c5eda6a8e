import { randomUUID } from 'node:crypto';
import { getRecordSchemaName, openApi } from './openApi';

const { schemas } = openApi.components;

function buildString({ format, pattern, maxLength }) {
  if (format === 'uuid') return randomUUID();
  if (format === 'date') return '2027-01-02';
  return pattern ? 'A'.repeat(maxLength) : `Œillet "d'Inde" 🌼`;
}

/** Returns a valid value for `schema`, with every nullable field null or with none. */
function buildValue(schema, shouldUseNulls) {
  if (schema.$ref) return buildValue(schemas[schema.$ref.split('/').at(-1)], shouldUseNulls);
  if (schema.nullable && shouldUseNulls) return null;
  if (schema.enum) return schema.enum[0];
  const buildField = ([name, fieldSchema]) => [name, buildValue(fieldSchema, shouldUseNulls)];
  const builders = {
    object: () => Object.fromEntries(Object.entries(schema.properties).map(buildField)),
    array: () => [1, 2].map(() => buildValue(schema.items, shouldUseNulls)),
    string: () => buildString(schema),
    number: () => 10 / 3,
    integer: () => schema.maximum,
    boolean: () => !shouldUseNulls,
  };
  return builders[schema.type]();
}

/** Returns two valid `data` objects for `type`: one with every field set, one with every null. */
export function buildRecordData(type) {
  const schema = schemas[getRecordSchemaName(type)];
  return [buildValue(schema, false), buildValue(schema, true)];
}
