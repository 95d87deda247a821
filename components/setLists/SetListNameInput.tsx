import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { SetListName } from '@/hooks/useSetListName';
import { SIZE, SPACING } from '@/lib/design/scales';
import { MAX_CHROME_FONT_SCALE, TEXT_STYLES } from '@/lib/design/textStyles';

/** A title that can be typed over. An input cannot end in an ellipsis, so at rest a label is drawn. */
export function SetListNameInput({ name }: { name: SetListName }): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.frame}>
      {!isFocused && (
        <View aria-hidden style={styles.label}>
          <AppText
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.labelText}
          >
            {name.text}
          </AppText>
          <Icon name="pencil-outline" size={18} color="onSurfaceVariant" />
        </View>
      )}
      <TextInput
        aria-label="Set list name"
        value={name.text}
        onChangeText={name.changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          name.finishEditing();
        }}
        disableFullscreenUI
        selectTextOnFocus
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[StyleSheet.absoluteFill, styles.input, isFocused && styles.focusedInput]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { height: SIZE.touchTarget, justifyContent: 'center' },
  label: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  labelText: { flexShrink: 1 },
  input: {
    color: '#FFFFFF00',
    fontFamily: TEXT_STYLES.heading.fontFamily,
    fontSize: TEXT_STYLES.heading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
    width: '100%',
  },
  focusedInput: {
    borderBottomColor: colors.primary,
    borderBottomWidth: 2,
    color: colors.onSurface,
  },
}));
