import { Directory, File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';

import type { FileService } from '../types';

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const files: FileService = {
  getUri: (path) => Paths.join(Paths.document, path),

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    // `list` would create a native object for each of thousands of thumbnails at every launch.
    return directory.exists ? (directory.info().files ?? []) : [];
  },

  async downloadFile(url, path) {
    // Android streams into the target, so an interrupted download would leave a truncated file.
    const temporaryFile = await File.downloadFileAsync(url, new File(Paths.cache, createUuid()));
    await temporaryFile.move(prepareDestination(path), { overwrite: true });
  },

  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },

  async deleteFile(path) {
    deleteIfExists(new File(Paths.document, path));
  },

  async deleteDirectory(directoryPath) {
    deleteIfExists(new Directory(Paths.document, directoryPath));
  },

  async createUploadPart(uri) {
    // React Native's FormData reads a file from this descriptor, which the DOM types do not know.
    return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  },
};
