import CFB from 'cfb';
import { XMLParser } from 'fast-xml-parser';
import { fileTypeFromBuffer } from 'file-type';
import { on } from 'node:events';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';
import { z } from 'zod';

import { DOCUMENT_MIME_TYPES, IMAGE_MIME_TYPES } from '@domain/attachments';
import { MEGABYTE } from '@domain/limits';

export const SNIFF_LENGTH_BYTES = 4_100;
// PDF readers accept a header anywhere in the first kilobyte.
const PDF_HEADER_WINDOW_BYTES = 1_024;
const ZIP_SIGNATURE = 'PK\x03\x04';
const CONTENT_TYPES_ENTRY = '[content_types].xml';
const MAX_CONTENT_TYPES_BYTES = 4 * MEGABYTE;

const OFFICE_EXTENSIONS = ['docx', 'xlsx', 'pptx'] as const;

const declarationsSchema = z.array(z.object({ ContentType: z.string() })).default([]);
const contentTypesSchema = z.object({
  Types: z.object({ Default: declarationsSchema, Override: declarationsSchema }),
});
const contentTypesParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: (name) => name === 'Default' || name === 'Override',
});

const openZip = promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer);

async function sniffMime(bytes: Buffer): Promise<string | undefined> {
  return (await fileTypeFromBuffer(bytes.subarray(0, SNIFF_LENGTH_BYTES)))?.mime;
}

async function readContentTypesXml(bytes: Buffer): Promise<string | null> {
  const zip = await openZip(bytes, { lazyEntries: true });
  const entries = on(zip, 'entry', { close: ['end'] }) as AsyncIterable<[Entry]>;
  zip.readEntry();
  for await (const [entry] of entries) {
    if (entry.fileName.toLowerCase() === CONTENT_TYPES_ENTRY) {
      if (entry.uncompressedSize > MAX_CONTENT_TYPES_BYTES) return null;
      const xml = await readToBuffer(await promisify(zip.openReadStream.bind(zip))(entry));
      // The package format allows UTF-16, which Office writes with this byte order mark.
      return new TextDecoder(xml[0] === 0xff ? 'utf-16le' : 'utf-8').decode(xml);
    }
    zip.readEntry();
  }
  return null;
}

/** Macro-enabled files and templates declare another type for their main part. */
async function detectOfficeMime(bytes: Buffer): Promise<string | null> {
  const xml = await readContentTypesXml(bytes);
  if (xml === null) return null;
  const { Default, Override } = contentTypesSchema.parse(contentTypesParser.parse(xml)).Types;
  const declaredTypes = [...Override, ...Default].map(({ ContentType }) => ContentType);
  const mimes = OFFICE_EXTENSIONS.map((extension) => DOCUMENT_MIME_TYPES[extension]);
  return mimes.find((mime) => declaredTypes.includes(`${mime}.main+xml`)) ?? null;
}

/** A password-protected Office file hides its type, so only its extension can tell it. */
function detectEncryptedOfficeMime(bytes: Buffer, fileName: string): string | null {
  const extension = OFFICE_EXTENSIONS.find((name) => fileName.toLowerCase().endsWith(`.${name}`));
  const isEncrypted = extension && CFB.find(CFB.parse(bytes), '/EncryptedPackage');
  return isEncrypted ? DOCUMENT_MIME_TYPES[extension] : null;
}

/** Text that merely mentions the header has no cross-reference offset. */
function isPdfWithLeadingBytes(bytes: Buffer): boolean {
  return (
    bytes.subarray(0, PDF_HEADER_WINDOW_BYTES).includes('%PDF-') && bytes.includes('startxref')
  );
}

/** Returns null for any type outside the allowed ones. */
export async function detectImageMime(bytes: Buffer): Promise<string | null> {
  const sniffedMime = await sniffMime(bytes);
  const mime = sniffedMime === 'image/apng' ? 'image/png' : sniffedMime;
  return IMAGE_MIME_TYPES.find((allowedMime) => allowedMime === mime) ?? null;
}

/** Returns null for any type outside the allowed ones, and for a damaged container. */
export async function detectDocumentMime(bytes: Buffer, fileName: string): Promise<string | null> {
  try {
    if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
      return await detectOfficeMime(bytes);
    }
    const mime = await sniffMime(bytes);
    if (mime === 'application/x-cfb') return detectEncryptedOfficeMime(bytes, fileName);
    const isPdf = mime ? mime === DOCUMENT_MIME_TYPES.pdf : isPdfWithLeadingBytes(bytes);
    return isPdf ? DOCUMENT_MIME_TYPES.pdf : null;
  } catch {
    // The parsers read from memory, so only the content can make them throw.
    return null;
  }
}
