import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '@/components/ui/Icon';
import { ListItem, type ListItemProps } from '@/components/ui/ListItem';

interface Props extends Pick<ListItemProps, 'icon' | 'label' | 'description'> {
  onPress: () => void;
  /** While set, it replaces `description` and a spinner replaces the chevron. */
  progressText?: string;
}

export function ActionRow({ description, progressText, onPress, ...props }: Props): ReactNode {
  const isBusy = progressText !== undefined;
  return (
    <ListItem
      {...props}
      aria-busy={isBusy}
      description={progressText ?? description}
      onPress={() => onPress()}
      trailing={
        isBusy ? (
          <ActivityIndicator size={24} />
        ) : (
          <Icon name="chevron-right" color="onSurfaceVariant" />
        )
      }
    />
  );
}
