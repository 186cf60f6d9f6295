import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DailyForecast, PlannedOutfit } from '../../api/generated';
import { formatDate } from '../../domain/dates';
import { formatTemperature } from '../../domain/units';
import { describeWeatherCode } from '../../domain/weatherCodes';
import { useProfile } from '../../stores/sessionStore';
import { CARD_ASPECT_RATIO, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { RecordCollage } from '../calendar/RecordCollage';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { WeatherIcon } from './WeatherIcon';

type Props = { forecast: DailyForecast; plan?: PlannedOutfit };

export function ForecastDayCard({ forecast, plan }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const unit = useProfile().temp_unit;
  const { date, code } = forecast;
  const high = formatTemperature(forecast.max_c, unit);
  const low = formatTemperature(forecast.min_c, unit);
  const description = `${describeWeatherCode(code).label}, high ${high}, low ${low}`;

  return (
    <Touchable
      accessibilityLabel={`${formatDate(date, 'long')}. ${description}. ${plan ? 'Outfit planned' : 'Plan an outfit'}`}
      onPress={() => navigation.navigate('Calendar', { date })}
      style={styles.card}
    >
      <View style={styles.row}>
        <AppText variant="labelBold">{formatDate(date, 'weekday')}</AppText>
        <WeatherIcon code={code} size={18} />
      </View>
      <AppText variant="caption" color="secondaryText" isCentered>
        {high} / {low}
      </AppText>
      <View style={styles.outfit}>
        {plan ? (
          <RecordCollage record={plan} />
        ) : (
          <View style={styles.emptySlot}>
            <Icon name="plus" size={20} color="secondaryText" />
            <AppText variant="caption" color="secondaryText">
              Plan
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  outfit: { width: 76, marginTop: spacing.sm },
  emptySlot: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
}));
