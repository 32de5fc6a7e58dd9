/** Resolves with the store's state as soon as `condition` holds for it. */
export function waitForState(store, condition) {
  return new Promise(resolve => {
    if (condition(store.getState())) return resolve(store.getState());
    const unsubscribe = store.subscribe(state => {
      if (!condition(state)) return;
      unsubscribe();
      resolve(state);
    });
  });
}

/** Resolves with the state once the model download has finished or failed. */
export function waitForDownloadEnd(store) {
  return waitForState(store, ({ downloadStatus }) =>
    ['idle', 'failed'].includes(downloadStatus.phase),
  );
}

export async function runModelDownload(store) {
  await store.getState().startModelDownload();
  return waitForDownloadEnd(store);
}
