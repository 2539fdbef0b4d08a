/** False for a token that cannot be read, which is left for the server to judge. */
export function hasTokenExpired(accessToken: string): boolean {
  try {
    const payload = accessToken.split('.')[1] ?? '';
    const claims: unknown = JSON.parse(atob(payload.replaceAll('-', '+').replaceAll('_', '/')));
    return claims instanceof Object && 'exp' in claims && Number(claims.exp) * 1000 <= Date.now();
  } catch {
    return false;
  }
}
