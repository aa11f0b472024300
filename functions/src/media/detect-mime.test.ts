import CFB from 'cfb';
import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import { DOCUMENT_MIME_TYPES } from '@domain/attachments';

import { getSamplePath } from '../../../dev/samples/sample-path';
import { detectDocumentMime, detectImageMime } from './detect-mime';

const pdf = readFileSync(getSamplePath('site-report.pdf'));
const jpeg = readFileSync(getSamplePath('coffee.jpg'));
const executable = Buffer.concat([Buffer.from('MZ'), Buffer.alloc(200)]);

function createOfficeFile(mainContentType) {
  const xml = `<Types><Override PartName="/main.xml" ContentType="${mainContentType}.main+xml"/></Types>`;
  // Some programs write the content types last.
  return Buffer.from(
    zipSync({ 'main.xml': strToU8('<main/>'), '[Content_Types].xml': strToU8(xml) }),
  );
}

function createCompoundFile(streamName, content = Buffer.alloc(64)) {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, streamName, content);
  return Buffer.from(CFB.write(container, { type: 'buffer' }));
}

describe('documents', () => {
  test.each(['docx', 'xlsx', 'pptx'])('identifies %s whatever its name', async (extension) => {
    const mime = DOCUMENT_MIME_TYPES[extension];

    expect(await detectDocumentMime(createOfficeFile(mime), 'download.bin')).toBe(mime);
  });

  test.each([
    ['at the start', pdf],
    ['after a byte order mark', Buffer.concat([Buffer.from('\ufeff'), pdf])],
    ['after a mail header', Buffer.concat([Buffer.from('Subject: report\r\n\r\n'), pdf])],
  ])('identifies a PDF whose header is %s', async (_position, bytes) => {
    expect(await detectDocumentMime(bytes, 'report')).toBe('application/pdf');
  });

  test('takes the type of a password-protected file from its extension', async () => {
    const bytes = createCompoundFile('/EncryptedPackage');

    expect(await detectDocumentMime(bytes, 'SALARIES.XLSX')).toBe(DOCUMENT_MIME_TYPES.xlsx);
  });

  const docx = createOfficeFile(DOCUMENT_MIME_TYPES.docx);
  test.each([
    ['a macro-enabled workbook', createOfficeFile('application/vnd.ms-excel.sheet.macroEnabled')],
    ['a DOC file with an embedded DOCX', createCompoundFile('/WordDocument', docx)],
    ['a plain ZIP archive', Buffer.from(zipSync({ 'notes.txt': strToU8('notes') }))],
    ['a truncated DOCX', docx.subarray(0, docx.length - 30)],
    ['a CSV file', Buffer.from('name,total\nMaya,3\n')],
    ['text that mentions the PDF header', Buffer.from('Every file starts with %PDF-1.7')],
    ['an executable', executable],
    ['an executable with an embedded PDF', Buffer.concat([executable, pdf])],
    ['an image', jpeg],
  ])('rejects %s named as a DOCX', async (_description, bytes) => {
    expect(await detectDocumentMime(bytes, 'report.docx')).toBeNull();
  });
});

describe('images', () => {
  test.each([
    ['image/jpeg', jpeg],
    ['image/gif', Buffer.from('GIF89a\x01\0\x01\0\0\0\0;')],
    ['image/webp', Buffer.from('RIFF\x10\0\0\0WEBPVP8 \0\0\0\0')],
  ])('identifies %s', async (mime, bytes) => {
    expect(await detectImageMime(bytes)).toBe(mime);
  });

  test.each([
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['a PDF', pdf],
  ])('rejects %s', async (_description, bytes) => {
    expect(await detectImageMime(bytes)).toBeNull();
  });
});
