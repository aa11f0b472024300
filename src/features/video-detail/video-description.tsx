import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { LinkedText } from '@/components/linked-text';
import { MemberAvatar } from '@/components/member-avatar';
import { MemberName } from '@/components/member-name';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, SPACING } from '@/constants/layout';
import { useMember } from '@/hooks/use-member';
import { useRecipientNames } from '@/hooks/use-recipient-names';
import { useTodayMs } from '@/hooks/use-today';
import { useVideo } from '@/hooks/use-video';
import { formatAudience, isSenderDelivery } from '@/utils/delivery-summary';
import { formatListTime } from '@/utils/format-time';
import { getMemberName } from '@/utils/member-text';
import type { Delivery } from '@domain/documents';
import { joinDetails } from '@domain/format';

import { SectionError } from './section-error';
import type { VideoOverview } from './video-overview';

/** "To you and Tom Lindqvist" for a recipient, and "To Priya, Tom" for the sender. */
function useAudienceLine(delivery: Delivery | null): string | null {
  const isSent = delivery !== null && isSenderDelivery(delivery);
  const otherIds = delivery?.recipient_ids.filter((id) => id !== delivery.recipient_id) ?? [];
  const recipientNames = useRecipientNames(isSent ? otherIds : []);
  const onlyOtherName = getMemberName(useMember((otherIds.length === 1 && otherIds[0]) || null));

  if (delivery === null) return null;
  if (isSent && otherIds.length > 0) return `To ${recipientNames}`;
  if (isSent) return delivery.link_view_count === null ? 'Not shared' : 'Shared by link';
  return onlyOtherName ? `To you and ${onlyOtherName}` : formatAudience(delivery);
}

/** The title, the sender and the text. */
export function VideoDescription({ overview }: { overview: VideoOverview }): ReactNode {
  const router = useRouter();
  const owner = useMember(overview.ownerId);
  const { data: video, error, retry } = useVideo(overview.videoId);
  const ownerName = getMemberName(owner) || overview.delivery?.owner_name;
  const details = joinDetails(
    useAudienceLine(overview.delivery),
    formatListTime(overview.sentAtMs, useTodayMs()),
  );

  return (
    <View style={styles.description}>
      <AppText role="heading" variant="title" selectable>
        {overview.title}
      </AppText>
      <Pressable
        role="button"
        aria-label={[ownerName, details].filter(Boolean).join(', ')}
        accessibilityHint="Opens the profile"
        onPress={() => router.push(`/members/${overview.ownerId}`)}
        style={({ pressed }) => [styles.sender, pressed && styles.pressed]}
      >
        <MemberAvatar member={owner} size={38} />
        <View style={styles.senderText}>
          {owner ? (
            <MemberName member={owner} variant="subhead" weight="semibold" />
          ) : (
            <AppText variant="subhead" weight="semibold" numberOfLines={1}>
              {ownerName}
            </AppText>
          )}
          <AppText variant="footnote" color="textSecondary">
            {details}
          </AppText>
        </View>
      </Pressable>
      {video?.body ? <LinkedText text={video.body} variant="subhead" selectable /> : null}
      {error && <SectionError subject="the text" onRetry={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  description: { gap: SPACING.sm },
  sender: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  senderText: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
