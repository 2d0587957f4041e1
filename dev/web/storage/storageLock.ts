const LOCK_NAME = 'mintgauge-storage';

export async function isStorageLocked(): Promise<boolean> {
  const {held = []} = await navigator.locks.query();
  return held.some(lock => lock.name === LOCK_NAME);
}

/** Waits for the lock and holds it until the caller terminates. SQLite's OPFS handles are exclusive to one tab. */
export function acquireStorageLock(): Promise<void> {
  return new Promise(resolve => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise<never>(() => {});
    });
  });
}
