import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import type { ColorRole } from '@/lib/design/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/lib/design/textStyles';

import { Announcement } from './Announcement';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const text = (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
  if (!props['aria-live']) return text;
  return (
    <>
      {text}
      {typeof props.children === 'string' && <Announcement text={props.children} />}
    </>
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centered: { textAlign: 'center' } });
