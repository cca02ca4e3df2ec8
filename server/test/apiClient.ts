import {expect} from 'vitest';

/**
 * Calls `app` without a network. Each method resolves to `{status, body, headers, rawBody}`.
 * `getHeaders` is called for each request.
 */
export function createApiClient(app, getHeaders = () => ({})) {
  async function sendRequest(method, url, options = {}) {
    const response = await app.inject({
      method,
      url,
      ...options,
      headers: {...getHeaders(), ...options.headers},
    });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.body,
      headers: response.headers,
      rawBody: response.rawPayload,
    };
  }

  return {
    sendRequest,
    get: (url, query) => sendRequest('GET', url, {query}),
    post: (url, payload) => sendRequest('POST', url, {payload}),
    put: (url, payload) => sendRequest('PUT', url, {payload}),
    patch: (url, payload) => sendRequest('PATCH', url, {payload}),
    delete: url => sendRequest('DELETE', url),
    uploadFile: (url, content, fileName = 'upload', fields = {}) => {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      form.append('file', new Blob([content]), fileName);
      return sendRequest('POST', url, {payload: form});
    },
    withLanguage: language =>
      createApiClient(app, () => ({...getHeaders(), 'accept-language': language})),
  };
}

/** Posts `input` as `user`, expects status 201, and resolves to the response body. */
export async function createResource(user, url, input) {
  const response = await user.post(url, input);
  expect(response.status, JSON.stringify(response.body)).toBe(201);
  return response.body;
}

/** Follows `nextCursor` to the end of a list. */
export async function listAllPages(client, url, query) {
  const {items, nextCursor} = (await client.get(url, query)).body;
  return nextCursor
    ? [...items, ...(await listAllPages(client, url, {...query, cursor: nextCursor}))]
    : items;
}
