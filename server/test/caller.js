import assert from 'node:assert/strict';

/**
 * Calls the real app in-process. `get`, `post`, `put`, `patch` and `delete` give the body and fail unless the status
 * is 200. The same names under `try` give `{ status, body, code, field }` whatever the status.
 */
export function callerFor(app, token) {
  const attempt = (method) => async (url, payload, headers) => {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const body = response.headers['content-type']?.includes('json') ? response.json() : response.rawPayload;
    return {
      status: response.statusCode,
      headers: response.headers,
      body,
      code: body.error?.code,
      field: body.error?.field,
    };
  };
  const succeed =
    (method) =>
    async (url, ...rest) => {
      const { status, body } = await attempt(method)(url, ...rest);
      assert.equal(status, 200, `${method} ${url}: ${JSON.stringify(body.error)}`);
      return body;
    };
  const verbs = (call) =>
    Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((verb) => [verb, call(verb.toUpperCase())]));
  return { token, ...verbs(succeed), try: verbs(attempt) };
}

/** A payload with one multipart field, `file`. */
export function fileForm(bytes, name = 'file') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

export async function assertRefused(attempt, status, code, field) {
  const answer = await attempt;
  assert.deepEqual(
    { status: answer.status, code: answer.code, ...(field && { field: answer.field }) },
    { status, code, ...(field && { field }) },
  );
  return answer.body.error;
}
