import type { ReactElement } from 'react';
import { type StyleProp, TextInput, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { createStyles, useColors } from '../../styles/theme';
import { fontFamilies, textStyles } from '../../styles/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 80;

type Props = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ label, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.box, style]}>
      <Icon name="magnify" size={20} color="secondaryText" />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close"
          color="secondaryText"
          accessibilityLabel="Clear search"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
  },
}));
