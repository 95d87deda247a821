import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { RADIUS, SIZE, SPACING } from '@/lib/design/scales';
import { MAX_CHROME_FONT_SCALE } from '@/lib/design/textStyles';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Jokes', icon: 'lightbulb-on-outline' },
  { routeName: 'set-lists', label: 'Set Lists', icon: 'format-list-numbered' },
  { routeName: 'shows', label: 'Shows', icon: 'microphone-variant' },
  { routeName: 'settings', label: 'Settings', icon: 'cog-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={({ pressed }) => [
                styles.tab,
                isShort && styles.shortTab,
                pressed && styles.pressed,
              ]}
            >
              <View
                collapsable={false}
                style={[styles.indicator, isSelected && styles.selectedIndicator]}
              >
                <Icon name={icon} color={color} />
              </View>
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: 1,
  },
  tabs: { flexDirection: 'row', maxWidth: SIZE.maxContentWidth, width: '100%' },
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: SPACING.xs,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  shortTab: { flexDirection: 'row', gap: SPACING.sm },
  pressed: { opacity: 0.6 },
  indicator: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: 32,
    justifyContent: 'center',
    width: 60,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
