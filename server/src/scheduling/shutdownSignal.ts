/**
 * Resolves on the first SIGINT or SIGTERM. The listeners remain, because Ctrl-C arrives twice
 * under npm and the second signal must not interrupt the shutdown.
 */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
