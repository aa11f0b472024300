import { useQuery } from '@tanstack/react-query';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { useRetryingMutation } from '@/hooks/use-retrying-mutation';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { registerDevice } from '@/services/device-registration';
import type { PushPermission } from '@/services/push-service';
import { getErrorMessage } from '@/utils/error-message';

interface PushPermissionState {
  permission: PushPermission | undefined;
  isRequesting: boolean;
  requestPermission(): void;
}

/** Reads the permission again when the app returns from the system settings. */
export function usePushPermission(): PushPermissionState {
  const services = useServices();
  const isForeground = useIsForeground();
  const { showSnackbar } = useSnackbar();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    enabled: isForeground,
    queryFn: () => services.pushService.getPermission(),
    staleTime: 0,
  });
  const registration = useRetryingMutation(() => registerDevice(services), {
    onSuccess: () => refetch(),
    onError: (error) => showSnackbar(getErrorMessage(error), { tone: 'error' }),
  });

  return {
    permission,
    isRequesting: registration.isPending,
    requestPermission: () => registration.mutate(),
  };
}
