/** `npm run samples` draws each clip as `<name>.mp4` and its first frame as `<name>.jpg`. */
export const CLIP_DURATIONS_MS = {
  // Longer than the limit, so that a recording can overshoot it as it does on a phone.
  camera: 48_000,
  alex: 27_000,
  maya: 14_000,
  daniel: 12_000,
  priya: 16_000,
  tom: 15_000,
  hannah: 13_000,
  jun: 22_000,
  sofia: 19_000,
  'launch-site': 42_000,
  coffee: 18_000,
  roadmap: 45_000,
  workshop: 31_000,
  storefront: 39_000,
  mountains: 24_000,
  'floor-plan': 33_000,
};

export type ClipName = keyof typeof CLIP_DURATIONS_MS;

export type SampleFileName = `${ClipName}.${'mp4' | 'jpg'}` | 'site-report.pdf' | 'budget.xlsx';
