import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/design/scales';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface Props extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: Props): ReactNode {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      style={styles.text}
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" color="onSurfaceVariant" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="onSurfaceVariant"
            label="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: SPACING.md },
  text: { minHeight: 48, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
