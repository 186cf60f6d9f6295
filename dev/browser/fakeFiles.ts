import type { FileService } from '../../src/services/types';

export async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

/** Keeps the document directory in Cache Storage, so that files survive a page reload. */
export async function createFakeFiles(): Promise<FileService> {
  const cache = await caches.open('documents');
  const urisByPath = new Map<string, string>();
  const responses = await cache.matchAll();
  await Promise.all(
    (await cache.keys()).map(async (request, index) => {
      const path = decodeURI(new URL(request.url).pathname.slice(1));
      urisByPath.set(path, URL.createObjectURL(await responses[index]!.blob()));
    }),
  );

  async function copyFile(sourceUri: string, path: string): Promise<void> {
    const blob = await fetchBlob(sourceUri);
    await cache.put(`/${path}`, new Response(blob));
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  async function deleteFile(path: string): Promise<void> {
    urisByPath.delete(path);
    await cache.delete(`/${path}`);
  }

  function getPathsUnder(directoryPath: string): string[] {
    return [...urisByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    getUri: (path) => urisByPath.get(path) ?? `blob:${path}`,
    listFiles: async (directoryPath) =>
      getPathsUnder(directoryPath).map((path) => path.slice(directoryPath.length + 1)),
    downloadFile: copyFile,
    copyFile,
    deleteFile,
    async deleteDirectory(directoryPath) {
      await Promise.all(getPathsUnder(directoryPath).map(deleteFile));
    },
    createUploadPart: (uri) => fetchBlob(uri),
  };
}
