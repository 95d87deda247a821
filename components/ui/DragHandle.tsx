import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SIZE } from '@/lib/design/scales';

import { Icon } from './Icon';

export function DragHandle(props: ViewProps & { ref?: Ref<View> }): ReactNode {
  return (
    <View collapsable={false} style={styles.handle} {...props}>
      <Icon name="drag-vertical" color="onSurfaceVariant" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: SIZE.touchTarget,
  },
});
