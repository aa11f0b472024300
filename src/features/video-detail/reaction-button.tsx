import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { IconButton } from '@/components/icon-button';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';
import { useCallable } from '@/hooks/use-callable';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { playHaptic } from '@/utils/haptics';
import type { Delivery } from '@domain/documents';
import { REACTIONS, type Reaction } from '@domain/videos';

import { REACTION_OPTIONS } from './reaction-options';
import { useFailureSnackbar } from './use-failure-snackbar';

/** Shows the recipient's reaction and changes it. Choosing the current one removes it. */
export function ReactionButton({ delivery }: { delivery: Delivery }): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const offlineReason = useOfflineReason();
  const showFailure = useFailureSnackbar();
  const { mutate, variables, isPending, isSuccess } = useCallable('setReaction');
  const currentReaction = isPending || isSuccess ? variables.reaction : delivery.reaction;
  const currentOption = currentReaction && REACTION_OPTIONS[currentReaction];

  function saveReaction(reaction: Reaction | null): void {
    playHaptic('selection');
    setIsSheetVisible(false);
    mutate(
      { videoId: delivery.video_id, reaction },
      { onError: (error) => showFailure(error, () => saveReaction(reaction)) },
    );
  }

  return (
    <>
      <IconButton
        icon={currentOption?.icon ?? SmilePlus}
        label={currentOption ? `Your reaction: ${currentOption.label}` : 'React'}
        color={currentOption ? 'accent' : 'text'}
        shape="square"
        size={BUTTON_HEIGHT}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title="React"
        message={offlineReason ?? `Only ${delivery.owner_name} sees your reaction.`}
        onClose={() => setIsSheetVisible(false)}
      >
        <View style={styles.options}>
          {REACTIONS.map((reaction) => {
            const { icon, label } = REACTION_OPTIONS[reaction];
            const isSelected = reaction === currentReaction;
            return (
              <View key={reaction} style={styles.option}>
                <IconButton
                  icon={icon}
                  label={label}
                  variant={isSelected ? 'accent' : 'surface'}
                  size={BUTTON_HEIGHT}
                  iconSize={26}
                  selected={isSelected}
                  disabled={offlineReason !== undefined}
                  onPress={() => saveReaction(isSelected ? null : reaction)}
                />
                <AppText
                  aria-hidden
                  variant="caption"
                  color="textSecondary"
                  maxFontSizeMultiplier={1}
                >
                  {label}
                </AppText>
              </View>
            );
          })}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: SPACING.sm },
  option: { alignItems: 'center', gap: SPACING.sm },
});
