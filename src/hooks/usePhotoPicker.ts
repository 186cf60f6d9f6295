import { useServices } from '../services/ServicesContext';
import { showToast } from '../stores/toastStore';
import { usePermissionPrompt } from './usePermissionPrompt';

export type PhotoSource = 'camera' | 'library';

/** Resolves to the URIs of the uncompressed photos; to none on cancel, denial or failure. */
type PhotoPicker = (source: PhotoSource, limit?: number) => Promise<string[]>;

export function usePhotoPicker(): PhotoPicker {
  const { photos } = useServices();
  const showPermissionPrompt = usePermissionPrompt();

  async function takePhoto(): Promise<string[]> {
    if (!(await photos.requestCameraPermission())) {
      await showPermissionPrompt('camera');
      return [];
    }
    const uri = await photos.takePhoto();
    return uri ? [uri] : [];
  }

  return async function pickPhotos(source, limit = 1) {
    try {
      return await (source === 'camera' ? takePhoto() : photos.pickPhotos(limit));
    } catch {
      showToast(
        source === 'camera' ? 'We couldn’t open the camera.' : 'We couldn’t open that photo.',
      );
      return [];
    }
  };
}
