import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';

/** Opens Today when the user presses the morning reminder. A cold start opens it anyway. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { reminders } = useServices();
  useEffect(
    () =>
      reminders.subscribeToReminderPress(() =>
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
      ),
    [navigation, reminders],
  );
}
