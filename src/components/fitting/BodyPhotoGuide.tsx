import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const TIPS: { icon: IconName; text: string }[] = [
  { icon: 'human', text: 'Face the camera, head to toe, arms relaxed' },
  { icon: 'white-balance-sunny', text: 'Find even light and a plain background' },
  { icon: 'tshirt-crew-outline', text: 'Wear something close-fitting' },
  { icon: 'lock-outline', text: 'Your photo is private. So are results, unless you share them.' },
];

export function BodyPhotoGuide(): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.card}>
      <Touchable
        accessibilityLabel="Photo tips"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.row, styles.toggle]}
      >
        <Icon name="lightbulb-on-outline" size={20} color="accentText" />
        <AppText variant="labelBold" style={styles.text}>
          Photo tips
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="secondaryText" />
      </Touchable>
      {isExpanded && (
        <View style={styles.tips}>
          {TIPS.map(({ icon, text }) => (
            <View key={icon} style={styles.row}>
              <Icon name={icon} size={20} color="secondaryText" />
              <AppText variant="small" color="secondaryText" style={styles.text}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radii.tile, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  toggle: { minHeight: MIN_TOUCH_SIZE },
  tips: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  text: { flex: 1 },
}));
