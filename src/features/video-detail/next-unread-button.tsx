import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useOpenDelivery } from '@/hooks/use-delivery';
import { useUnreadDeliveries } from '@/hooks/use-unread-deliveries';
import { joinDetails } from '@domain/format';

export function NextUnreadButton({ currentVideoId }: { currentVideoId: string }): ReactNode {
  const openDelivery = useOpenDelivery('replace');
  const nextDelivery = useUnreadDeliveries().find(({ video_id }) => video_id !== currentVideoId);
  if (!nextDelivery) return null;

  return (
    <View style={styles.container}>
      <Button label="Next unread" icon={SkipForward} onPress={() => openDelivery(nextDelivery)} />
      <AppText variant="subhead" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {joinDetails(nextDelivery.owner_name, nextDelivery.title)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', alignItems: 'center', gap: SPACING.sm },
});
