const MAX_FILE_NAME_BYTES = 255;
const FALLBACK_STEM = 'File';
// Path separators, characters that FAT volumes reject, control codes and direction overrides.
const RESERVED_CHARACTERS = /[/\\:*?"<>|\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;

/** iOS can store a name decomposed, which takes more bytes. */
function countStoredBytes(text: string): number {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

/** Returns `name` as one path segment that file systems accept and that ends in `extension`. */
export function getPortableFileName(name: string, extension: string): string {
  const expectedSuffix = `.${extension}`;
  const hasSuffix = name.toLowerCase().endsWith(expectedSuffix);
  const suffix = hasSuffix ? name.slice(-expectedSuffix.length) : expectedSuffix;
  const stem = hasSuffix ? name.slice(0, -suffix.length) : name;

  const characters = Array.from(stem.replace(RESERVED_CHARACTERS, '_').replace(/^\.+/, ''));
  while (countStoredBytes(characters.join('') + suffix) > MAX_FILE_NAME_BYTES) characters.pop();
  return (characters.join('') || FALLBACK_STEM) + suffix;
}
