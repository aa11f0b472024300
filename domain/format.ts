import { MEGABYTE } from './limits';

export const FORMER_MEMBER_NAME = 'Former member';

/** 42,300 ms is "0:42". */
export function formatVideoDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}

/** "1 view", "12 views". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present: "Site Lead · Harbor Labs". */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
