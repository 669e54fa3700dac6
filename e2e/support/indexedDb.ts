import { expect } from './app';

/** Backs the dev entry's `KeyValueStore`. */
export const STORAGE_DATABASE = 'inktally-storage';
/** Backs the dev entry's `PrivateFiles`. */
export const FILES_DATABASE = 'inktally-files';

function callObjectStore(page, databaseName, methodName, args = []) {
  return page.evaluate(
    ({ databaseName, methodName, args }) =>
      new Promise((resolve, reject) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onerror = () => reject(openRequest.error);
        openRequest.onsuccess = () => {
          const database = openRequest.result;
          const transaction = database.transaction('values', 'readwrite');
          const objectStore = transaction.objectStore('values');
          const request = objectStore[methodName](...args);
          transaction.oncomplete = () => resolve(request.result);
          database.close();
        };
      }),
    { databaseName, methodName, args },
  );
}

export function putValue(page, databaseName, key, value) {
  return callObjectStore(page, databaseName, 'put', [value, key]);
}

export function clearDatabase(page, databaseName) {
  return callObjectStore(page, databaseName, 'clear');
}

/** Polls until exactly `expectedCount` values in `databaseName` contain `substring`. */
export async function expectMatchCount(
  page,
  databaseName,
  substring,
  expectedCount,
) {
  await expect
    .poll(async () => {
      const values = await callObjectStore(page, databaseName, 'getAll');
      return values.filter((value) => value.includes(substring));
    })
    .toHaveLength(expectedCount);
}
