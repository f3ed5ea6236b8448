/** A phone build contains its code and assets, so it starts offline without a service worker. */
export function registerServiceWorker(): void {}
