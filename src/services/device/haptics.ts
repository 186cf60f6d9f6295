import * as Haptics from 'expo-haptics';

import type { HapticService } from '../types';

export const haptics: HapticService = {
  playSelection: () => void Haptics.selectionAsync(),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
