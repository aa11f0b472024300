export const MEGABYTE = 1024 * 1024;
export const DAY_MS = 24 * 60 * 60 * 1000;

export const MIN_VIDEO_DURATION_MS = 1_000;
export const MAX_VIDEO_DURATION_MS = 45_000;

export const MAX_RECIPIENT_COUNT = 200;
export const MAX_ATTACHMENT_COUNTS = { image: 5, document: 3, link: 5 } as const;

export const MAX_FILE_BYTES = {
  source: 100 * MEGABYTE,
  thumbnail: 2 * MEGABYTE,
  image: 10 * MEGABYTE,
  document: 25 * MEGABYTE,
} as const;
export const MAX_IMAGE_EDGE_PIXELS = 2_560;
export const MAX_MEDIA_URL_BATCH_SIZE = 50;

/** Lengths are counted in code points, after trimming. */
export const MAX_TEXT_LENGTHS = {
  title: 80,
  body: 1_000,
  notes: 1_000,
  message: 2_000,
  displayName: 80,
  jobTitle: 80,
  organization: 80,
  bio: 280,
  link: 2_048,
  fileName: 255,
  reportDetails: 1_000,
} as const;
export const MIN_PASSWORD_LENGTH = 8;

export const INVITE_CODE_LENGTH = 8;
export const INVITE_ALLOWANCE = 5;
export const INVITE_LIFETIME_DAYS = 14;
export const MAX_ORGANIZATION_INVITE_BATCH_SIZE = 100;

export const SHARE_TOKEN_LENGTH = 22;
export const SHARE_LINK_EXPIRY_DAYS = [1, 7, 30] as const;

export const UNSENT_UPLOAD_LIFETIME_DAYS = 7;

export const MAX_ATTEMPT_COUNT = 5;
export const FIRST_RETRY_WAIT_MS = 2_000;

export const RATE_LIMIT_WINDOW_MS = 5 * 60 * 1000;
/** Attempts per window. The first three are counted per member. */
export const RATE_LIMITS = {
  send: 300,
  upload: 600,
  report: 20,
  wrongCodeByInstallation: 10,
  wrongCodeByAddress: 500,
} as const;

/** Deleting an account requires that the password was entered this recently. */
export const RECENT_SIGN_IN_MS = 5 * 60 * 1000;
