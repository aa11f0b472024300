import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { TextField } from '@/components/text-field';
import { useAccountSession } from '@/hooks/use-account-session';
import { useDeviceTask } from '@/hooks/use-device-task';

interface AddLinkSheetProps {
  visible: boolean;
  draftId: string;
  onClose(): void;
}

/** The typed address stays until it has been added, also while the sheet is closed. */
export function AddLinkSheet({ visible, draftId, onClose }: AddLinkSheetProps): ReactNode {
  const { drafts } = useAccountSession();
  const [url, setUrl] = useState('');
  const addLink = useDeviceTask(async () => {
    await drafts.addLink(draftId, url);
    onClose();
    setUrl('');
  }, 'Couldn’t add the link. Try again.');

  function changeUrl(text: string): void {
    addLink.clearFailure();
    setUrl(text);
  }

  return (
    <BottomSheet visible={visible} onClose={onClose} title="Add a link">
      <TextField
        label="Web address"
        value={url}
        onChangeText={changeUrl}
        error={addLink.status === 'failed' ? addLink.message : undefined}
        placeholder="https://"
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => addLink.run()}
      />
      <Button label="Add link" disabled={url.trim() === ''} onPress={addLink.run} />
    </BottomSheet>
  );
}
