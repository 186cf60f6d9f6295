import { createCutout, suggestTags } from '../api/generated';
import { uploadPhoto } from '../api/uploadPhoto';
import type { TaggingResult } from '../domain/itemDraft';
import type { ItemPhoto } from '../domain/itemFields';
import type { FileService } from '../services/types';

const VISION_TIMEOUT_MS = 20_000;

type PipelineOptions = {
  files: FileService;
  /** The compressed photo, relative to the document directory. */
  localPhotoPath: string;
  signal?: AbortSignal;
  onUploadProgress?: (fraction: number) => void;
  /** Called after the upload, and again when the cutout request has ended. */
  onPhotoChange?: (photo: ItemPhoto) => void;
  /** Without it, no tags are requested. */
  onTagged?: (result: TaggingResult) => void;
};

async function requestTags(photo_path: string, signal?: AbortSignal): Promise<TaggingResult> {
  try {
    const { data } = await suggestTags({
      body: { photo_path },
      timeout: VISION_TIMEOUT_MS,
      signal,
    });
    return 'error' in data ? { status: 'noItem' } : { status: 'suggested', suggestion: data };
  } catch {
    return { status: 'failed' };
  }
}

async function addCutout(photo: ItemPhoto, signal?: AbortSignal): Promise<ItemPhoto> {
  try {
    const { data } = await createCutout({
      body: { photo_path: photo.photo_path },
      timeout: VISION_TIMEOUT_MS,
      signal,
    });
    return { ...photo, cutout_path: data.cutout_path, use_cutout: data.is_confident };
  } catch {
    return photo;
  }
}

/**
 * Uploads a photo, then requests its cutout and tags together. Rejects only if the upload fails,
 * because an item can be saved without a cutout or tags.
 */
export async function processItemPhoto(options: PipelineOptions): Promise<ItemPhoto> {
  const { files, localPhotoPath, signal, onUploadProgress, onPhotoChange, onTagged } = options;
  const { path } = await uploadPhoto({
    files,
    uri: files.getUri(localPhotoPath),
    purpose: 'item',
    onProgress: onUploadProgress,
    signal,
  });
  const original = { photo_path: path, cutout_path: null, use_cutout: false };
  onPhotoChange?.(original);

  const tagging = onTagged && requestTags(path, signal).then(onTagged);
  const photo = await addCutout(original, signal);
  onPhotoChange?.(photo);
  await tagging;
  return photo;
}
