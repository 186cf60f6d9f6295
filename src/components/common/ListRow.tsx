import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** A control in place of the chevron. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
};

/** A label and value row. With `onPress` it is a button. */
export function ListRow({
  label,
  description,
  value,
  icon,
  accessory,
  isDestructive,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {icon && (
        <Icon name={icon} size={22} color={isDestructive ? 'destructive' : 'secondaryText'} />
      )}
      <View style={styles.labels}>
        <AppText variant="bodyMedium" color={isDestructive ? 'destructive' : 'text'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="small" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {accessory ??
        (onPress && !isDestructive && (
          <Icon name="chevron-right" size={22} color="secondaryText" />
        ))}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={[label, description, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  value: { maxWidth: '45%', textAlign: 'right' },
});
