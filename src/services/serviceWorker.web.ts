/** Lets the browser version start offline. `npm run build` generates the worker. */
export function registerServiceWorker(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  // A new release deletes the lazily loaded chunks of the running one.
  let isControlled = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (isControlled) location.reload();
    isControlled = true;
  });

  // An installed app can stay open for weeks without a navigation that would check for a release.
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return;
    serviceWorker.ready.then((registration) => registration.update()).catch(ignoreError);
  });

  serviceWorker.register('/service-worker.js').catch(ignoreError);
}

/** Updates fail offline, and registration where site data is blocked. The app works regardless. */
function ignoreError(): void {}
