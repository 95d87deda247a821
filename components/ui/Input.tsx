import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { SPACING } from '@/lib/design/scales';
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES } from '@/lib/design/textStyles';

import { getFieldFrameStyle } from './fieldFrame';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  /** Shown inside the frame, beside the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

/** A text input in the app's frame, which marks focus and errors. */
export function Input({
  isInvalid,
  leading,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.frame, frameStyle, isFocused && styles.focused, isInvalid && styles.invalid]}
    >
      {leading}
      <TextInput
        // Android otherwise replaces the screen with its own editor in landscape.
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: getFieldFrameStyle(colors),
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // A single-line input has no lineHeight, which would push its text off center on iOS.
  text: {
    alignSelf: 'stretch',
    color: colors.onSurface,
    flex: 1,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  multiline: { lineHeight: 24, minHeight: 120, textAlignVertical: 'top' },
}));
