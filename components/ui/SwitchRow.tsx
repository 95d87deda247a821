import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useServices } from '@/contexts/ServicesContext';

import { ListItem, type ListItemProps } from './ListItem';

interface Props extends Pick<ListItemProps, 'icon' | 'label' | 'description'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that acts as one switch, so that the whole of it is the touch target. */
export function SwitchRow({ value, onChange, ...props }: Props): ReactNode {
  const { haptics } = useServices();
  return (
    <ListItem
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics.play('selection');
        onChange(!value);
      }}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
