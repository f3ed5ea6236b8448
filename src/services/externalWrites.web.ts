/** Reports each change that another tab makes under `storageKey`. */
export function subscribeToExternalWrites(storageKey: string, listener: () => void): () => void {
  function handleStorageEvent({ key }: StorageEvent): void {
    if (key === storageKey) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
