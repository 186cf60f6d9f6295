import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { WeatherState } from '../../queries/weather';
import { radii } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { Skeleton } from '../common/Skeleton';
import { WeatherCard } from './WeatherCard';

type Props = { weatherState: WeatherState };

/** The weather card, or a one-line notice in its place. */
export function WeatherSummary({ weatherState }: Props): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsShortScreen();
  switch (weatherState.status) {
    case 'ready':
      return <WeatherCard report={weatherState.report} />;
    case 'loading':
      return <Skeleton style={[styles.skeleton, isCompact && styles.compactSkeleton]} />;
    case 'noLocation':
      return (
        <Banner
          icon="map-marker-outline"
          message="Set your city to see the weather"
          action={{ label: 'Choose', onPress: () => navigation.navigate('CitySearch') }}
        />
      );
    case 'error':
      return (
        <Banner
          icon="cloud-off-outline"
          message="We couldn’t get the weather"
          action={{ label: 'Retry', onPress: weatherState.refresh }}
        />
      );
  }
}

const styles = StyleSheet.create({
  skeleton: { height: 130, borderRadius: radii.sheet },
  compactSkeleton: { height: 74 },
});
