import Building from 'lucide-react-native/icons/building-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { InlineError } from '@/components/inline-error';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { MemberSearchList, SelectionMark } from '@/components/member-search-list';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenModal } from '@/components/screen-modal';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useCurrentMember } from '@/hooks/use-current-member';
import { useOfflineReason } from '@/hooks/use-offline-reason';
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
  const offlineReason = useOfflineReason();
  const selectedCount = selection.ids.length;
  const errorMessage =
    selection.limitMessage ?? (addOrganization.error && getErrorMessage(addOrganization.error));
  const colleagueIds = addOrganization.data;
  const isOrganizationSelected = colleagueIds?.every((id) => selection.ids.includes(id)) ?? false;

  function toggleMember(memberId: string): void {
    if (selection.ids.includes(memberId)) selection.remove([memberId]);
    else selection.add([memberId]);
  }

  function toggleOrganization(): void {
    if (colleagueIds && isOrganizationSelected) selection.remove(colleagueIds);
    else addOrganization.mutate();
  }

  return (
    <ScreenModal visible={visible} animationType="slide" onRequestClose={onClose}>
      <Screen>
        <ScreenHeader
          title={selectedCount === 0 ? 'Recipients' : `${selectedCount} selected`}
          onNavigate={onClose}
          actions={<Button label="Done" variant="text" onPress={onClose} />}
        />
        {errorMessage ? <InlineError message={errorMessage} style={styles.error} /> : null}
        <MemberSearchList
          selectedIds={selection.ids}
          onPressMember={({ id }) => toggleMember(id)}
          header={
            member.organization_id !== null && (
              <ListSection style={styles.organization}>
                <ListRow
                  icon={Building}
                  tileColor="indigo"
                  title="Everyone in my organization"
                  subtitle={member.organization ?? undefined}
                  role="checkbox"
                  checked={isOrganizationSelected}
                  disabledReason={isOrganizationSelected ? undefined : offlineReason}
                  loading={addOrganization.isPending}
                  trailing={
                    !addOrganization.isPending && (
                      <SelectionMark isSelected={isOrganizationSelected} />
                    )
                  }
                  onPress={toggleOrganization}
                />
              </ListSection>
            )
          }
        />
      </Screen>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
  organization: { marginBottom: SPACING.xs },
});
