import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { MemberAvatar } from '@/components/member-avatar';
import { SkeletonRows } from '@/components/skeleton-rows';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useLiveList } from '@/hooks/use-live-list';
import { useMember } from '@/hooks/use-member';
import { useServices } from '@/hooks/use-services';
import { useTodayMs } from '@/hooks/use-today';
import { createAudienceQuery, DELIVERY_PAGE_SIZE } from '@/services/delivery-queries';
import { formatWatchedCount, isSenderDelivery } from '@/utils/delivery-summary';
import { formatDayAndTime } from '@/utils/format-time';
import { getMemberDetails, getMemberName } from '@/utils/member-text';
import type { Delivery } from '@domain/documents';
import { joinDetails } from '@domain/format';
import type { Reaction } from '@domain/videos';

import { REACTION_OPTIONS } from './reaction-options';
import { SectionError } from './section-error';

const COLLAPSED_ROW_COUNT = 4;

interface Recipient {
  memberId: string;
  /** Replaces the member's job title and organization. */
  status?: string;
  reaction?: Reaction | null;
}

/** For the sender: who has watched, when, and how they reacted. */
export function WatchedBySection({ senderDelivery }: { senderDelivery: Delivery }): ReactNode {
  const { owner_id: ownerId, video_id: videoId, recipient_ids: recipientIds } = senderDelivery;
  const { collections } = useServices().backend;
  const todayMs = useTodayMs();
  const audience = useLiveList(
    ['audience', videoId],
    recipientIds.length > 0 ? createAudienceQuery(collections, ownerId, videoId) : null,
    { pageSize: DELIVERY_PAGE_SIZE },
  );

  if (recipientIds.length === 0) return null;
  if (audience.error) {
    return <SectionError subject="who has watched" onRetry={audience.retry} />;
  }
  if (!audience.items) {
    const rowCount = Math.min(recipientIds.length, COLLAPSED_ROW_COUNT);
    return <SkeletonRows layout="member" rowCount={rowCount} />;
  }

  const recipients = audience.items
    .filter((delivery) => !isSenderDelivery(delivery))
    .map(({ recipient_id: memberId, viewed_at: viewedAt, reaction }) => ({
      memberId,
      status:
        viewedAt === null ? 'Not watched yet' : `Watched ${formatDayAndTime(viewedAt, todayMs)}`,
      reaction,
    }));
  return (
    <RecipientList
      title={joinDetails('Recipients', formatWatchedCount(senderDelivery).toLowerCase())}
      recipients={recipients}
      totalCount={audience.hasMore ? recipientIds.length : recipients.length}
      onLoadMore={audience.loadMore}
    />
  );
}

/** For a recipient: the others, if the line under the sender's name cannot name them. */
export function CoRecipientSection({ delivery }: { delivery: Delivery }): ReactNode {
  const recipients = delivery.recipient_ids
    .filter((memberId) => memberId !== delivery.recipient_id)
    .map((memberId) => ({ memberId }));
  if (recipients.length < 2) return null;
  return (
    <RecipientList title="Also sent to" recipients={recipients} totalCount={recipients.length} />
  );
}

interface RecipientListProps {
  title: string;
  recipients: Recipient[];
  /** Exceeds the length of `recipients` while further pages remain. */
  totalCount: number;
  onLoadMore?(): void;
}

/** Each visible row reads one member, so a long list grows a page at a time. */
function RecipientList({
  title,
  recipients,
  totalCount,
  onLoadMore,
}: RecipientListProps): ReactNode {
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const visibleRecipients = recipients.slice(0, rowLimit);
  const hiddenCount = totalCount - visibleRecipients.length;

  function showMoreRows(): void {
    const nextRowLimit = visibleRecipients.length + DELIVERY_PAGE_SIZE;
    setRowLimit(nextRowLimit);
    if (nextRowLimit > recipients.length) onLoadMore?.();
  }

  if (totalCount === 0) return null;
  return (
    <ListSection title={title}>
      {visibleRecipients.map((recipient) => (
        <RecipientRow key={recipient.memberId} {...recipient} />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          icon={ChevronDown}
          title="Show more"
          value={String(hiddenCount)}
          aria-label={`Show more recipients, ${hiddenCount} hidden`}
          onPress={showMoreRows}
        />
      )}
    </ListSection>
  );
}

function RecipientRow({ memberId, status, reaction }: Recipient): ReactNode {
  const router = useRouter();
  const colors = useColorTokens();
  const member = useMember(memberId);
  const name = member === undefined ? 'Member' : getMemberName(member);
  const subtitle = status ?? getMemberDetails(member);
  const option = reaction ? REACTION_OPTIONS[reaction] : null;

  return (
    <ListRow
      leading={<MemberAvatar member={member} size={36} />}
      title={name}
      subtitle={subtitle}
      numberOfLines={2}
      aria-label={[name, subtitle, option && `reacted ${option.label}`].filter(Boolean).join(', ')}
      trailing={option && <option.icon size={22} color={colors.accent} />}
      onPress={member ? () => router.push(`/members/${memberId}`) : undefined}
    />
  );
}
