import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Member } from '@domain/documents';

import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useMemberSearch } from '@/hooks/use-member-search';

import { EmptyState } from './empty-state';
import { MemberRow } from './member-row';
import { PagedList } from './paged-list';
import { SearchField } from './search-field';

const SEARCH_DELAY_MS = 200;

interface MemberSearchListProps {
  onPressMember(member: Member): void;
  /** Turns the rows into checkboxes. */
  selectedIds?: string[];
  /** Shown above the rows while the search field is empty. */
  header?: ReactNode;
}

/** A search field above the other members. It fills its parent. */
export function MemberSearchList({
  onPressMember,
  selectedIds,
  header,
}: MemberSearchListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const list = useMemberSearch(searchText);

  function renderRow(member: Member): ReactNode {
    const isSelected = selectedIds?.includes(member.id);
    const rowProps =
      isSelected === undefined
        ? { chevron: true }
        : {
            role: 'checkbox' as const,
            checked: isSelected,
            trailing: <SelectionMark isSelected={isSelected} />,
          };
    return <MemberRow member={member} onPress={() => onPressMember(member)} {...rowProps} />;
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <SearchField
        placeholder="Search by name or organization"
        value={typedText}
        onChangeText={setTypedText}
        style={styles.searchField}
      />
      <PagedList
        // Each search starts at the top.
        key={searchText}
        list={list}
        label="Members"
        offlineDetail="Showing saved members"
        layout="member"
        getKey={(member) => member.id}
        renderRow={renderRow}
        header={searchText === '' && header}
        errorTitle={searchText === '' ? 'Couldn’t load members' : 'Couldn’t search'}
        emptyState={
          searchText === '' ? (
            <EmptyState
              icon={Users}
              title="No other members yet"
              message="Invite a colleague from My profile."
            />
          ) : (
            <EmptyState
              icon={SearchX}
              title="No members found"
              message="Check the spelling, or try the start of a name or organization."
            />
          )
        }
        bottomInset={insets.bottom}
      />
    </KeyboardAvoidingView>
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const colors = useColorTokens();
  return isSelected ? (
    <CircleCheck size={26} color={colors.onAccent} fill={colors.accentFill} />
  ) : (
    <Circle size={26} strokeWidth={1.25} color={colors.textSecondary} />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  searchField: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
});
