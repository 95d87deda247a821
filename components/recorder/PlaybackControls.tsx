import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SIZE } from '@/lib/design/scales';
import { MAX_CHROME_FONT_SCALE } from '@/lib/design/textStyles';
import { SKIP_SEC, type Playback } from '@/lib/recording/playback';
import type { Recording } from '@/lib/recording/types';

interface Props {
  recording: Recording;
  playback: Playback;
}

export function PlaybackControls({ recording, playback }: Props): ReactNode {
  const isPlaying = useStore(playback.state, ({ tracks }) => tracks[recording.id]?.isPlaying);
  const rate = useStore(playback.state, (state) => state.rate);

  return (
    <View style={styles.row}>
      {/* Balances the speed button, so that Play is centered. */}
      <View style={styles.speed} />
      <IconButton
        variant="plain"
        icon="rewind-10"
        label={`Rewind ${SKIP_SEC} seconds`}
        onPress={() => playback.skipBy(recording, -SKIP_SEC)}
      />
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => (isPlaying ? playback.pause() : playback.play(recording))}
      />
      <IconButton
        variant="plain"
        icon="fast-forward-10"
        label={`Forward ${SKIP_SEC} seconds`}
        onPress={() => playback.skipBy(recording, SKIP_SEC)}
      />
      <Pressable
        role="button"
        aria-label={`Speed ${rate}×`}
        onPress={playback.cycleRate}
        style={({ pressed }) => [styles.speed, pressed && styles.pressed]}
      >
        <AppText variant="bodyBold" color="primary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {`${rate}×`}
        </AppText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    maxWidth: 320,
    width: '100%',
  },
  speed: {
    alignItems: 'center',
    height: SIZE.touchTarget,
    justifyContent: 'center',
    width: SIZE.touchTarget,
  },
  pressed: { opacity: 0.5 },
});
