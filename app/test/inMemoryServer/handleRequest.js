import { findOperation, findViolation, getJsonSchemaReference } from '../contract/openApi';
import { HttpError } from './HttpError';

/** Copies `value` as the network would, so that neither side shares objects with the other. */
const copyThroughJson = (value) => (value === undefined ? '' : JSON.parse(JSON.stringify(value)));

function parseBody(operation, data) {
  const reference = getJsonSchemaReference(operation.requestBody);
  if (!reference) return data;
  const body = copyThroughJson(data);
  // Records are validated one by one, so that a bad record does not fail its batch.
  if (operation.operationId === 'pushRecords') return body;
  if (typeof body.email === 'string') body.email = body.email.trim().toLowerCase();
  const violation = findViolation(reference, body);
  if (violation) throw new HttpError(400, 'invalid_request', violation);
  return body;
}

/** Routes an axios request config by the OpenAPI file, and settles as axios does. */
export async function handleRequest({ handlers, sessions }, config) {
  const { method, url, headers = {}, params = {} } = config;
  const operation = findOperation(method, url);
  if (!operation) throw new HttpError(404, 'not_found');

  const token = headers.Authorization?.replace('Bearer ', '');
  const user = sessions.get(token)?.user;
  const isPublic = operation.security?.length === 0;
  if (!isPublic && !user) throw new HttpError(401, 'unauthorized');

  const body = parseBody(operation, config.data);
  const data = await handlers[operation.operationId]({ token, user, url, headers, params, body });
  const status = Number(Object.keys(operation.responses)[0]);
  return { status, data: Buffer.isBuffer(data) ? data : copyThroughJson(data) };
}
