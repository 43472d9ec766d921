import type { FileCache } from '@/services/device/fileCache';

const CACHE_NAME = 'downloads';

export const browserFileCache: FileCache = {
  async find({ path }) {
    const response = await caches.match(path, { cacheName: CACHE_NAME });
    return response && URL.createObjectURL(await response.blob());
  },

  async download({ path }, { url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
      throw new Error(`GET ${path} answered ${response.status}`);
    }
    const blob = await response.blob();
    const cache = await caches.open(CACHE_NAME);
    await cache.put(path, new Response(blob));
    return URL.createObjectURL(blob);
  },

  async remove(path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(path);
  },

  async clear() {
    await caches.delete(CACHE_NAME);
  },
};
