import MessageCircle from 'lucide-react-native/icons/message-circle';
import VideoIcon from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ScreenFooter } from '@/components/screen';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';
import { useReplyActions } from '@/hooks/use-recipient-actions';
import type { Delivery } from '@domain/documents';

import { ReactionButton } from './reaction-button';

/** Below this width, in points at the default text size, Reply with text is only in the menu. */
const MIN_WIDTH_FOR_THREE_BUTTONS = 360;

export function ReplyFooter({ delivery }: { delivery: Delivery }): ReactNode {
  const { replyWithVideo, replyWithText } = useReplyActions();
  const { width, fontScale } = useWindowDimensions();
  return (
    <ScreenFooter style={styles.footer}>
      <Button
        label="Reply with video"
        icon={VideoIcon}
        onPress={() => replyWithVideo(delivery)}
        style={styles.mainButton}
      />
      {width / fontScale >= MIN_WIDTH_FOR_THREE_BUTTONS && (
        <IconButton
          icon={MessageCircle}
          label="Reply with text"
          shape="square"
          size={BUTTON_HEIGHT}
          onPress={() => replyWithText(delivery)}
        />
      )}
      <ReactionButton delivery={delivery} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
