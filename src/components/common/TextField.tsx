import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { radii, spacing } from '../../styles/metrics';
import { createStyles, useColors } from '../../styles/theme';
import { fontFamilies, textStyles } from '../../styles/typography';
import { FormField } from './FormField';

type Props = TextInputProps & {
  label: string;
  hint?: string;
  error?: string;
  /** Rendered inside the field, after the text. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hint,
  error,
  accessory,
  style,
  onFocus,
  onBlur,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accentText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {accessory}
      </View>
    </FormField>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.destructive },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: spacing.md,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
