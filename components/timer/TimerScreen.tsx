import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useData } from '@/contexts/DataContext';
import { useShowEntries } from '@/hooks/useShowEntries';
import { useTimerSession, type TimerSession } from '@/hooks/useTimerSession';
import { TIMER_COLORS } from '@/lib/design/colors';
import { SPACING } from '@/lib/design/scales';
import type { Show } from '@/lib/shows/schema';
import { PHASE_LABELS } from '@/lib/timer/slot';
import type { TimerStatus } from '@/lib/timer/timer';

import { RunningOrder } from './RunningOrder';
import { TimerClock } from './TimerClock';
import { TimerColorsContext } from './TimerColorsContext';
import { TimerControls } from './TimerControls';
import { TimerHeader } from './TimerHeader';
import { TimerNotice } from './TimerNotice';
import { TimerSetup } from './TimerSetup';

function getLabel({ status, phase }: TimerSession): string | null {
  if (status === 'paused') return 'Paused';
  return status === 'stopped' ? 'Stopped' : PHASE_LABELS[phase];
}

/** Before Start, a lower window has room for the options but not for the running order below them. */
const MIN_HEIGHT_FOR_SETUP_AND_ORDER = 700;

/** The panel is below the clock or beside it, and takes no more room than its content needs. */
function getPanelStyle(isLandscape: boolean, hasOrder: boolean, status: TimerStatus): ViewStyle {
  if (!isLandscape) return hasOrder ? styles.tallBottomPanel : styles.bottomPanel;
  return hasOrder || status === 'idle' || status === 'stopped'
    ? styles.sidePanel
    : styles.narrowSidePanel;
}

export function TimerScreen({ show }: { show: Show }): ReactNode {
  const { width, height } = useWindowDimensions();
  const venueName = useData((data) => data.venues.byId.get(show.venueId)?.name ?? '');
  const entries = useShowEntries(show);
  const session = useTimerSession(show);
  const [isOrderShown, setIsOrderShown] = useState(true);

  const { status, phase } = session;
  const colors = TIMER_COLORS[phase];
  const isLandscape = width > height;
  const hasHeightForOrder = status !== 'idle' || height >= MIN_HEIGHT_FOR_SETUP_AND_ORDER;
  const canShowOrder = entries.length > 0 && hasHeightForOrder;
  const hasOrder = canShowOrder && isOrderShown;

  return (
    <TimerColorsContext value={colors}>
      <StatusBar hidden />
      <SafeAreaView
        testID="timer-screen"
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        <View style={styles.content}>
          <TimerHeader
            venueName={venueName}
            slotSec={show.slotSec}
            orderToggle={
              canShowOrder
                ? { isShown: isOrderShown, onPress: () => setIsOrderShown(!isOrderShown) }
                : null
            }
          />
          <View style={[styles.body, isLandscape && styles.columns]}>
            <TimerClock slotSec={show.slotSec} label={getLabel(session)} isCompact={isLandscape} />
            <View style={[styles.panel, getPanelStyle(isLandscape, hasOrder, status)]}>
              <ScrollView
                persistentScrollbar
                indicatorStyle={phase === 'lastMinute' ? 'black' : 'white'}
                contentContainerStyle={styles.scrollContent}
              >
                {status === 'idle' && <TimerSetup show={show} />}
                {hasOrder && status !== 'stopped' && <RunningOrder entries={entries} />}
              </ScrollView>
              {status !== 'stopped' && <TimerNotice session={session} />}
              <TimerControls
                session={session}
                actualSec={show.actualSec}
                isIconOnly={isLandscape}
              />
            </View>
          </View>
        </View>
      </SafeAreaView>
    </TimerColorsContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flex: 1,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
  },
  body: { flex: 1, gap: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  panel: { gap: SPACING.sm },
  bottomPanel: { maxHeight: '75%' },
  tallBottomPanel: { flex: 1.35 },
  sidePanel: { minWidth: 260, width: '34%' },
  narrowSidePanel: { width: 144 },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.xl,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
});
