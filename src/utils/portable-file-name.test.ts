import { getPortableFileName } from './portable-file-name';

test.each(['Site report.pdf', 'REPORT.PDF', 'Q3 #1 50%20 отчёт.pdf', `${'a'.repeat(196)}.pdf`])(
  'keeps the name %s',
  (name) => {
    expect(getPortableFileName(name, 'pdf')).toBe(name);
  },
);

test('appends the extension of the true type', () => {
  expect(getPortableFileName('invoice.exe', 'pdf')).toBe('invoice.exe.pdf');
});

test('reduces a path to one segment', () => {
  expect(getPortableFileName('../../notes/a.pdf', 'pdf')).toBe('_.._notes_a.pdf');
});

test('shortens a name of more than 255 bytes and keeps its extension', () => {
  expect(getPortableFileName(`${'я'.repeat(196)}.pdf`, 'pdf')).toBe(`${'я'.repeat(125)}.pdf`);
});

test('names a file that has only an extension', () => {
  expect(getPortableFileName('.pdf', 'pdf')).toBe('File.pdf');
});
