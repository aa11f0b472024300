import { Redirect, useLocalSearchParams } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useGoBack } from '@/hooks/use-go-back';
import { useRetainedDraft } from '@/hooks/use-retained-draft';

import { DraftEditor } from './draft-editor';

export function ComposeScreen(): ReactNode {
  const { draftId, notice } = useLocalSearchParams<{ draftId: string; notice?: string }>();
  const draft = useRetainedDraft(draftId);
  const goBack = useGoBack();

  if (!draft) {
    return (
      <Screen>
        <ScreenHeader navigation="close" />
        <EmptyState
          icon={VideoOff}
          title="This draft is gone"
          message="It has been sent or discarded."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  if (draft.destination.type === 'profile') {
    return <Redirect href={{ pathname: '/record', params: { mode: 'profile', draftId } }} />;
  }
  return <DraftEditor key={draft.id} draft={draft} wasInterrupted={notice === 'interrupted'} />;
}
