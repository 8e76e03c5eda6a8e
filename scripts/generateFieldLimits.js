// Writes app/src/api/fieldLimits.json, so that forms enforce the limits of the OpenAPI contract.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const YAML = require('yaml');

const CONTRACT_PATH = path.join(__dirname, '../server/api/openapi.yaml');
const OUTPUT_PATH = path.join(__dirname, '../app/src/api/fieldLimits.json');
const LIMIT_KEYWORDS = [
  'minimum',
  'maximum',
  'exclusiveMinimum',
  'minLength',
  'maxLength',
  'maxItems',
];

/** Maps each value of `object`, leaving out the keys whose result is an empty object. */
function mapNonEmptyValues(object, mapValue) {
  const entries = Object.entries(object).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function getFieldLimits(field) {
  const limits = Object.entries(field).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
  return { ...Object.fromEntries(limits), ...(field.type === 'integer' && { isInteger: true }) };
}

const { schemas } = YAML.parse(readFileSync(CONTRACT_PATH, 'utf8')).components;
const fieldLimits = mapNonEmptyValues(schemas, (schema) =>
  mapNonEmptyValues(schema.properties ?? {}, getFieldLimits),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(fieldLimits, null, 2)}\n`);
