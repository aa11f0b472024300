import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeliveryRow } from '@/components/delivery-row';
import { EmptyState } from '@/components/empty-state';
import { OfflineBanner } from '@/components/offline-banner';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SearchField } from '@/components/search-field';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { getSearchWords } from '@domain/search-terms';

import { useInboxSearch } from './use-inbox-search';

const SEARCH_DELAY_MS = 200;

const PROMPT_STATE = {
  icon: Search,
  title: 'Search your Inbox',
  message: 'Type words from a title or a name.',
};
const NO_MATCH_STATE = {
  icon: SearchX,
  title: 'No matching videos',
  message: 'Check the spelling or try fewer words.',
};

export function SearchScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const searchWords = getSearchWords(useDebouncedValue(searchText, SEARCH_DELAY_MS));
  const hasSearchWords = searchWords.length > 0;
  const results = useInboxSearch(searchWords);

  return (
    <Screen>
      <ScreenHeader>
        <SearchField
          autoFocus
          placeholder="Search by title or sender"
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenHeader>
      <OfflineBanner detail="Searching saved videos" style={styles.banner} />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <PagedList
          list={hasSearchWords ? results : { ...results, items: [] }}
          label="Search results"
          layout="video"
          getKey={(delivery) => delivery.video_id}
          renderRow={(delivery) => <DeliveryRow delivery={delivery} />}
          errorTitle="Couldn’t search your videos"
          emptyState={<EmptyState {...(hasSearchWords ? NO_MATCH_STATE : PROMPT_STATE)} />}
          bottomInset={insets.bottom}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
  content: { flex: 1 },
});
