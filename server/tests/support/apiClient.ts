/** A JSON client with no dependencies, so that the app's test suites can import it too. */
export function createApiClient(baseUrl: string, token?: string, defaultHeaders = {}) {
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...defaultHeaders,
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }
  return {
    baseUrl,
    token,
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown, headers?: object) =>
      sendRequest('POST', path, body, headers),
    put: (path: string, body: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Returns the body of a set-up request, and fails the test if the request was refused. */
export async function requireSuccess(responsePromise: ReturnType<ApiClient['get']>) {
  const { status, body } = await responsePromise;
  if (status >= 300)
    throw new Error(`Set-up request failed: status=${status}, body=${JSON.stringify(body)}`);
  return body;
}

export async function signIn(baseUrl: string, credentials: { email: string; password: string }) {
  const { token, staff } = await requireSuccess(
    createApiClient(baseUrl).post('/auth/login', credentials),
  );
  return { ...createApiClient(baseUrl, token), staff, credentials };
}

export type SignedInClient = Awaited<ReturnType<typeof signIn>>;
