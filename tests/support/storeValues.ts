/** Runs in a browser: puts texts in the web build's store, while the app is not running. */
export const storeValues = (pairs: string[][]) =>
  new Promise<void>((resolve) => {
    const request = indexedDB.open('library');
    request.onupgradeneeded = () => request.result.createObjectStore('values');
    request.onsuccess = () => {
      const transaction = request.result.transaction('values', 'readwrite');
      for (const [key, text] of pairs) transaction.objectStore('values').put(text, key);
      transaction.oncomplete = () => resolve(request.result.close());
    };
  });
