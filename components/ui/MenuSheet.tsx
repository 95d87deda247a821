import type { ReactNode } from 'react';

import { Card } from './Card';
import { ListItem, type ListItemProps } from './ListItem';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  ListItemProps,
  'icon' | 'label' | 'description' | 'isDestructive'
> {
  onPress: () => void;
}

interface Props {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {items.map((item) => (
          <ListItem
            key={item.label}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
