import { useServices } from '../services/ServicesContext';

const PROMPTS = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings, or choose a photo from your library.',
  },
  location: {
    title: 'Location access is off',
    message: 'Allow location in Settings, or choose your city instead.',
  },
  notifications: {
    title: 'Notifications are off',
    message: 'Allow notifications in Settings to get your morning reminder.',
  },
};

/** Returns a function that explains a denied permission and offers the system settings. */
export function usePermissionPrompt(): (permission: keyof typeof PROMPTS) => Promise<void> {
  const { dialogs } = useServices();
  return async function showPermissionPrompt(permission) {
    const options = {
      ...PROMPTS[permission],
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    };
    if (await dialogs.requestConfirmation(options)) {
      await dialogs.openSystemSettings();
    }
  };
}
