import Pause from 'lucide-react-native/icons/pause';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatVideoDuration } from '@domain/format';

import { AppText } from '@/components/app-text';
import { GlassSurface } from '@/components/glass-surface';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { playHaptic } from '@/utils/haptics';

import type { RecordingState } from './camera-recording';
import { useRemainingSeconds } from './use-remaining-seconds';

const WARNING_SECONDS = 10;

export function Countdown({ status, clock }: Pick<RecordingState, 'status' | 'clock'>): ReactNode {
  const colors = useColorTokens();
  const remainingSeconds = useRemainingSeconds(clock);
  const isEnding = remainingSeconds <= WARNING_SECONDS;
  const label = `${formatCount(remainingSeconds, 'second')} left`;

  useEffect(() => {
    if (isEnding) playHaptic('warning');
  }, [isEnding]);

  return (
    <GlassSurface
      accessible
      role="timer"
      aria-label={status === 'paused' ? `Paused, ${label}` : label}
      // Over a bright scene, the warning color has enough contrast only on an opaque fill.
      style={[styles.pill, isEnding && { backgroundColor: colors.warningSoft }]}
    >
      {status === 'recording' && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
      {status === 'paused' && <Pause size={14} color={colors.text} fill={colors.text} />}
      <AppText
        variant="title"
        weight="semibold"
        color={isEnding ? 'warning' : 'text'}
        tabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatVideoDuration(remainingSeconds * 1000)}
      </AppText>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
});
