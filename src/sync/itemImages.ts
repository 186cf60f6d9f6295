import type { ItemPhoto } from '../domain/itemFields';

export type ImageSize = 'thumbnail' | 'full';

export function getDisplayedPath({ photo_path, cutout_path, use_cutout }: ItemPhoto): string {
  return use_cutout && cutout_path !== null ? cutout_path : photo_path;
}

/** Returns a URL relative to the API's base URL. */
export function getSignedUrl(mediaPath: string, signature: string, size: ImageSize): string {
  const url = `/media/${mediaPath}?signature=${encodeURIComponent(signature)}`;
  return size === 'thumbnail' ? `${url}&size=thumbnail` : url;
}

export function getThumbnailDirectory(userId: string): string {
  return `thumbnails/${userId}`;
}

export function getThumbnailFileName(mediaPath: string): string {
  return `${mediaPath.replace(/\W/g, '_')}.webp`;
}
