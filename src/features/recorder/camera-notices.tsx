import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import type { CapturePermissions } from '@/services/camera-service';

interface PermissionNoticeProps {
  permissions: CapturePermissions;
  onRequest(): void;
  onImport(): void;
}

export function PermissionNotice({
  permissions,
  onRequest,
  onImport,
}: PermissionNoticeProps): ReactNode {
  const missingNames = (['camera', 'microphone'] as const).filter(
    (name) => permissions[name].status !== 'granted',
  );
  const subject = missingNames.join(' and ');

  return (
    <EmptyState
      icon={missingNames.includes('camera') ? CameraOff : MicOff}
      title={`Allow ${subject} access`}
      message={`Briefcast needs your ${subject} to record. You can turn access on in Settings.`}
      action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
    >
      {missingNames.every((name) => permissions[name].canAskAgain) && (
        <Button label="Ask again" variant="text" onPress={onRequest} />
      )}
      <Button label="Import a video" variant="text" onPress={onImport} />
    </EmptyState>
  );
}

interface PreviewFailureNoticeProps {
  onUseSystemCamera(): void;
  onRetry(): void;
  onImport(): void;
}

export function PreviewFailureNotice({
  onUseSystemCamera,
  onRetry,
  onImport,
}: PreviewFailureNoticeProps): ReactNode {
  return (
    <EmptyState
      icon={CameraOff}
      title="The camera didn’t start"
      message="A call or another app may be using it. You can record with your phone’s camera app instead."
      action={{ label: 'Use the camera app', onPress: onUseSystemCamera }}
    >
      <Button label="Try again" variant="text" onPress={onRetry} />
      <Button label="Import a video" variant="text" onPress={onImport} />
    </EmptyState>
  );
}
