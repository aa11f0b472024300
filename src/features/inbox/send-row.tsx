import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ProgressRing } from '@/components/progress-ring';
import { VideoRow } from '@/components/video-row';
import { VideoThumbnail } from '@/components/video-thumbnail';
import { MEDIA_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useOutboxRetry } from '@/hooks/use-outbox-retry';
import { useOutboxStatus } from '@/hooks/use-outbox-status';
import { useSenderLine } from '@/hooks/use-recipient-names';
import type { OutboxStatus } from '@/utils/outbox-status';

import { getDraftRecipientIds, type SendEntry } from './inbox-entries';

function renderProgress({ phase, fraction }: OutboxStatus): ReactNode {
  if (phase === 'offline' || phase === 'queued') {
    return <Clock size={22} color={MEDIA_COLORS.foreground} />;
  }
  return phase === 'uploading' && fraction !== null ? (
    <ProgressRing progress={fraction} label="Upload progress" />
  ) : (
    <ActivityIndicator aria-hidden color={MEDIA_COLORS.foreground} />
  );
}

interface SendRowProps {
  entry: SendEntry;
  onPress(): void;
}

/** A video in the outbox. Upload progress renders only this row. */
export function SendRow({ entry: { item, draft }, onPress }: SendRowProps): ReactNode {
  const retrySend = useOutboxRetry();
  const status = useOutboxStatus(item);
  const caption = useSenderLine(getDraftRecipientIds(draft), draft.hasShareLink);
  const { thumbnailPath, durationMs } = draft.clip;
  const hasFailed = status.phase === 'failed';

  return (
    <VideoRow
      thumbnail={
        <VideoThumbnail
          source={{ path: thumbnailPath }}
          durationMs={hasFailed ? durationMs : undefined}
        >
          {!hasFailed && renderProgress(status)}
        </VideoThumbnail>
      }
      caption={caption}
      timeMs={item.created_at}
      title={draft.title}
      durationMs={durationMs}
      detail={
        hasFailed
          ? { text: status.label, icon: CircleAlert, color: 'warning' }
          : { text: status.label }
      }
      action={
        hasFailed && (
          <Button
            label="Retry"
            aria-label={`Retry sending ${draft.title}`}
            variant="text"
            size="small"
            onPress={() => retrySend(item.local_id)}
            style={styles.retryButton}
          />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  retryButton: { paddingHorizontal: SPACING.sm + 2 },
});
