import type { FileService } from '../services/types';

const URI_PREFIX = 'file:///documents/';

/** Returns a file service backed by `contents`, which maps a document path to its content. */
export function createMemoryFiles(
  contents = new Map<string, Blob>(),
  download: (url: string) => Promise<Blob> = async () => new Blob(),
): FileService {
  const listPaths = (directory: string) =>
    [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  const readFile = (uri: string) => contents.get(uri.replace(URI_PREFIX, '')) ?? new Blob();

  return {
    getUri: (path) => URI_PREFIX + path,
    listFiles: async (directory) =>
      listPaths(directory).map((path) => path.slice(directory.length + 1)),
    downloadFile: async (url, path) => void contents.set(path, await download(url)),
    copyFile: async (sourceUri, path) => void contents.set(path, readFile(sourceUri)),
    deleteFile: async (path) => void contents.delete(path),
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => contents.delete(path)),
    createUploadPart: async (uri) => readFile(uri),
  };
}
