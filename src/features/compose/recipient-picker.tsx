import Building from 'lucide-react-native/icons/building-2';
import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { InlineError } from '@/components/inline-error';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { MemberSearchList } from '@/components/member-search-list';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useCurrentMember } from '@/hooks/use-current-member';
import { getErrorMessage } from '@/utils/error-message';

import { useAddOrganization } from './use-add-organization';
import type { RecipientSelection } from './use-recipient-selection';

interface RecipientPickerProps {
  visible: boolean;
  selection: RecipientSelection;
  onClose(): void;
}

/** Each tap changes the draft at once, so closing the picker in any way keeps the selection. */
export function RecipientPicker({ visible, selection, onClose }: RecipientPickerProps): ReactNode {
  const member = useCurrentMember();
  const addOrganization = useAddOrganization(selection.add);
  const selectedCount = selection.ids.length;
  const errorMessage =
    selection.limitMessage ?? (addOrganization.error && getErrorMessage(addOrganization.error));

  return (
    <Modal
      visible={visible}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen>
        <ScreenHeader
          title={selectedCount === 0 ? 'Recipients' : `${selectedCount} selected`}
          onNavigate={onClose}
          actions={<Button label="Done" variant="text" onPress={onClose} />}
        />
        {errorMessage ? <InlineError message={errorMessage} style={styles.error} /> : null}
        <MemberSearchList
          selectedIds={selection.ids}
          onPressMember={({ id }) => selection.toggle(id)}
          header={
            member.organization_id !== null && (
              <ListSection style={styles.shortcuts}>
                <ListRow
                  icon={Building}
                  tileColor="indigo"
                  title="Everyone in my organization"
                  subtitle={member.organization ?? undefined}
                  loading={addOrganization.isPending}
                  onPress={() => addOrganization.mutate()}
                  actions={
                    selectedCount > 1 && (
                      <Button
                        label="Clear"
                        aria-label="Clear recipients"
                        variant="text"
                        size="small"
                        onPress={selection.clear}
                        style={styles.clearButton}
                      />
                    )
                  }
                />
              </ListSection>
            )
          }
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
  shortcuts: { marginBottom: SPACING.md },
  clearButton: { paddingHorizontal: SPACING.md },
});
