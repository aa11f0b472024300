import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactNode } from 'react';

import { ActionSheet } from '@/components/action-sheet';
import { formatCount } from '@domain/format';
import { SHARE_LINK_EXPIRY_DAYS } from '@domain/limits';
import type { ExpiryDays } from '@domain/share-links';

interface LinkExpirySheetProps {
  visible: boolean;
  title: string;
  message: string;
  onSelect(expiryDays: ExpiryDays): void;
  onClose(): void;
}

export function LinkExpirySheet({ onSelect, ...sheetProps }: LinkExpirySheetProps): ReactNode {
  const timedActions = SHARE_LINK_EXPIRY_DAYS.map((dayCount) => ({
    label: `Expires in ${formatCount(dayCount, 'day')}`,
    icon: CalendarClock,
    onPress: () => onSelect(dayCount),
  }));
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        { label: 'Never expires', icon: InfinityIcon, onPress: () => onSelect(null) },
        ...timedActions,
      ]}
    />
  );
}
