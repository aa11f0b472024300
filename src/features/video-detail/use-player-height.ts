import { useWindowDimensions } from 'react-native';

const PLAYER_HEIGHT_FRACTION = 0.54;

/** It does not depend on the clip's shape, so the layout never shifts while a video loads. */
export function usePlayerHeight(): number {
  return Math.round(useWindowDimensions().height * PLAYER_HEIGHT_FRACTION);
}
