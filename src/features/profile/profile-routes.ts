import type { Href } from 'expo-router';

export const PROFILE_RECORDER_HREF: Href = { pathname: '/record', params: { mode: 'profile' } };
