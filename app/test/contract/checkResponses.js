import {
  findOperation,
  findRecordViolation,
  findViolation,
  getJsonSchemaReference,
} from './openApi';

function listViolations({ method, url, responseType }, { status, data }) {
  if (responseType === 'arraybuffer') return [];
  const definition = findOperation(method, url).responses[status];
  if (!definition && status < 400) return [`status ${status} is not declared`];

  const reference = definition ? getJsonSchemaReference(definition) : '#/components/schemas/Error';
  if (!reference) return data ? ['the response has an undeclared body'] : [];
  const records = data.records ?? data.results?.flatMap((result) => result.record ?? []) ?? [];
  return [findViolation(reference, data), ...records.map(findRecordViolation)].filter(Boolean);
}

/** Returns an HTTP client that appends to `violations` what each response breaks in the contract. */
export function checkResponses(httpClient, violations) {
  function checkResponse(config, response) {
    for (const violation of listViolations(config, response)) {
      violations.push(`${config.method} ${config.url}: ${violation}`);
    }
  }

  return {
    async request(config) {
      const response = await httpClient.request(config).catch((error) => {
        if (error.response) checkResponse(config, error.response);
        throw error;
      });
      checkResponse(config, response);
      return response;
    },
  };
}
