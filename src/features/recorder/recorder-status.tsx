import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { GlassSurface } from '@/components/glass-surface';
import { MEDIA_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

import type { CaptureFlow } from './use-capture-flow';

interface RecorderStatusProps {
  flow: CaptureFlow;
  caption: string | null;
}

/** The line above the shutter: a failure, the current activity, or what the recording is for. */
export function RecorderStatus({ flow, caption }: RecorderStatusProps): ReactNode {
  const { failure, recording, savingSource } = flow;
  if (failure) {
    const action = failure.retry && { label: 'Retry', onPress: failure.retry };
    return <Banner tone="error" icon={CircleAlert} title={failure.message} action={action} />;
  }

  const isBusy = savingSource !== null || recording.status === 'stopping';
  const text = { idle: caption, recording: null, paused: 'Paused', stopping: null }[
    recording.status
  ];
  if (!isBusy && text === null) return null;
  return (
    <GlassSurface aria-live="polite" style={styles.pill}>
      {isBusy && <ActivityIndicator aria-hidden color={MEDIA_COLORS.foreground} />}
      <AppText variant="subhead" weight="medium" centered numberOfLines={2} style={styles.text}>
        {isBusy ? 'One moment…' : text}
      </AppText>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
  },
  text: { flexShrink: 1 },
});
