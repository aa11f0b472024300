import { createDevAddresses } from './addresses';

/** Metro passes these variables from `npm run dev` to the app. */
export const APP_ADDRESSES = createDevAddresses(
  process.env.EXPO_PUBLIC_BRIEFCAST_HOST,
  process.env.EXPO_PUBLIC_BRIEFCAST_PORT_OFFSET,
);
