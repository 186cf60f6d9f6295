import type { FileService } from '../services/types';
import { type MediaPurpose, uploadMedia, type UploadMediaResponse } from './generated';
import type { Client } from './generated/client';

const UPLOAD_TIMEOUT_MS = 30_000;

type UploadOptions = {
  files: Pick<FileService, 'createUploadPart'>;
  /** The URI of a photo from `PhotoService.compressPhoto`. */
  uri: string;
  purpose: MediaPurpose;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  client?: Client;
};

export async function uploadPhoto(options: UploadOptions): Promise<UploadMediaResponse> {
  const { files, uri, purpose, onProgress, signal, client } = options;
  const file = await files.createUploadPart(uri);
  const formData = new FormData();
  formData.append('purpose', purpose);
  formData.append('file', file);

  const { data } = await uploadMedia({
    client,
    signal,
    body: { file, purpose },
    // The generated serializer would encode React Native's file descriptor as JSON.
    bodySerializer: () => formData,
    // Without this header, axios on React Native labels FormData as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
  return data;
}
