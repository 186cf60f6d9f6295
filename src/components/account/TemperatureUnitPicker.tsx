import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { TemperatureUnit } from '../../api/generated';
import { SegmentedControl } from '../common/SegmentedControl';

const OPTIONS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const;

type Props = {
  value: TemperatureUnit;
  onChange: (unit: TemperatureUnit) => void;
  style?: StyleProp<ViewStyle>;
};

export function TemperatureUnitPicker(props: Props): ReactElement {
  return <SegmentedControl accessibilityLabel="Temperature unit" options={OPTIONS} {...props} />;
}
