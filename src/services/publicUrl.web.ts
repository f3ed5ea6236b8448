/** The server that delivers the browser version is also its API. */
export function getPublicUrl(): string {
  return window.location.origin;
}
