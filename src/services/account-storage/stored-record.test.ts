// Installed apps hold records like these. A format change adds a fixture and never edits this one.
import VERSION_1_FIXTURES from './records-version-1.json';
import { parseRecord, serializeRecord } from './stored-record';

describe.each(Object.entries(VERSION_1_FIXTURES))('a version 1 %s', (_name, envelope) => {
  test('is read without loss', () => {
    expect(parseRecord(JSON.stringify(envelope))).toEqual(envelope.record);
  });

  test('is written in the same format', () => {
    const record = parseRecord(JSON.stringify(envelope));

    expect(JSON.parse(serializeRecord(record))).toEqual(envelope);
  });
});

test('a record of an unknown version is rejected', () => {
  const text = JSON.stringify({ ...VERSION_1_FIXTURES.draft, version: 2 });

  expect(() => parseRecord(text)).toThrow(/version/);
});

test('an item that was being sent is read as queued', () => {
  const { item } = VERSION_1_FIXTURES['viewed mark'].record;
  const record = { kind: 'outboxItem', item: { ...item, state: 'sending' } };

  expect(parseRecord(JSON.stringify({ version: 1, record }))).toMatchObject({
    item: { state: 'queued' },
  });
});
