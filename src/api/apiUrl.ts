/** Validates the production API URL and removes its trailing slash. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://: value=${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}
