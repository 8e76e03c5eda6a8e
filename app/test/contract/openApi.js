import { readFileSync } from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';

// The React Native presets resolve `yaml` to its browser build, which Jest does not compile.
const yaml = require(path.join(path.dirname(require.resolve('yaml/package.json')), 'dist'));

const OPENAPI_PATH = path.join(__dirname, '../../../server/api/openapi.yaml');

/** OpenAPI 3.0 writes an exclusive bound as a flag beside `minimum`; JSON Schema as a number. */
function convertExclusiveMinimum(key, value) {
  if (value?.exclusiveMinimum !== true) return value;
  const { minimum, ...schema } = value;
  return { ...schema, exclusiveMinimum: minimum };
}

export const openApi = yaml.parse(readFileSync(OPENAPI_PATH, 'utf8'), convertExclusiveMinimum);

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
ajv.addFormat('uuid', /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
ajv.addSchema({ components: openApi.components }, 'openapi');

/** Returns why `value` violates the schema at `reference`, or null if it conforms. */
export function findViolation(reference, value) {
  const validate = ajv.getSchema(`openapi${reference}`);
  return validate(value) ? null : ajv.errorsText(validate.errors);
}

export function getRecordSchemaName(type) {
  return type[0].toUpperCase() + type.slice(1);
}

export function findRecordViolation(record) {
  const envelopeViolation = findViolation('#/components/schemas/Record', record);
  if (envelopeViolation) return envelopeViolation;
  return findViolation(`#/components/schemas/${getRecordSchemaName(record.type)}`, record.data);
}

/** Returns the OpenAPI operation that serves a request, or undefined. */
export function findOperation(method, url) {
  const pathTemplate = url.replace(/^\/media\/.+/, '/media/{id}');
  return openApi.paths[pathTemplate]?.[method.toLowerCase()];
}

/** Returns the schema reference of a JSON request body or response, or undefined. */
export function getJsonSchemaReference(bodyDefinition) {
  return bodyDefinition?.content?.['application/json']?.schema.$ref;
}
