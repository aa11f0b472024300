import { useDeviceRegistration } from './use-device-registration';
import { usePushRouting } from './use-push-routing';

/** Mount once, inside the signed-in member's navigator. */
export function PushCoordinator(): null {
  useDeviceRegistration();
  usePushRouting();
  return null;
}
