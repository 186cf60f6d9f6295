import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useColors } from '../../styles/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          accessibilityLabel={rowProps.label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.divider, true: colors.accent }}
          thumbColor={colors.onScrim}
          ios_backgroundColor={colors.divider}
        />
      }
    />
  );
}
