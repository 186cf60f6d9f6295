import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeColors } from '../../styles/colors';
import { MIN_TOUCH_SIZE, radii } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  color?: keyof ThemeColors;
  /** Draws a circle of this colour behind the icon, for use on top of an image. */
  fill?: keyof ThemeColors;
};

export function IconButton({ icon, color, fill, style, ...props }: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <View style={[styles.circle, fill && { backgroundColor: colors[fill] }]}>
        <Icon name={icon} color={color} size={fill ? 20 : 24} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 36,
    height: 36,
    borderRadius: radii.circle,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
