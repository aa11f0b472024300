// Each color has a contrast of at least 4.5:1 with white initials.
const AVATAR_COLORS = [
  '#5856D6',
  '#0A78AD',
  '#A238B4',
  '#B25E09',
  '#8A6240',
  '#1B7F46',
  '#C22F63',
  '#0B7A75',
] as const;

export function getAvatarColor(memberId: string): string {
  const hash = Array.from(memberId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}

/** The first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const lastInitial = initials.length > 1 ? initials[initials.length - 1] : '';
  return `${initials[0] ?? ''}${lastInitial}`.toUpperCase();
}
