import { CFB, utils } from '@e965/xlsx';
import { expect, it } from '@jest/globals';
import { zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { bytesOf, importPrices, importSchedule, workbookOf } from '@/tests/support/imports';

const HEAD = 'Mark,Size,Qty,Length\n';

/** Excel wraps a locked workbook in a compound file with these two streams. */
function lockedWorkbook() {
  const file = CFB.utils.cfb_new();
  for (const name of ['/EncryptionInfo', '/EncryptedPackage']) CFB.utils.cfb_add(file, name, new Uint8Array(64));
  return new Uint8Array(CFB.write(file, { type: 'array' }));
}

/** 60 KB, which its directory says will unpack to 60 MB. */
function swollenWorkbook() {
  const zip = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(60_000) }, { level: 0 }));
  zip.writeUInt32LE(60e6, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

it.each([
  ['no bytes', '', /is empty/],
  ['blank lines', ' \n\n,,,\n', /is empty/],
  ['an empty workbook', workbookOf({ Sheet1: [] }), /is empty/],
  ['a locked workbook', lockedWorkbook(), /locked with a password/],
  ['a picture', readFileSync('assets/favicon.png'), /No table/],
  ['noise', Uint8Array.from({ length: 40_000 }, (_, at) => ((at * at * 2654435761) >>> 11) % 256), /No table/],
  ['a letter', 'Dear Sir,\nPlease find, attached, our offer.\nYours', /No table/],
  ['a backup', readFileSync('tests/fixtures/backup-v1.json'), /No table/],
  ['another kind of archive', zipSync({ 'word/document.xml': bytesOf('<w/>') }), /No table/],
  ['half a workbook', workbookOf({ Sheet1: [['Mark', 'Size']] }).slice(0, 2000), /No table/],
  ['too many bytes', new Uint8Array(10_000_001), /over 10 MB/],
  ['too much to unpack', swollenWorkbook(), /unpacks to over 50 MB/],
  ['too many rows', HEAD + '1,H16,1,900\n'.repeat(20_000), /over 20,000 rows/],
])('refuses %s', (_, file, cause) => {
  expect(importSchedule(file).refusal).toMatch(cause);
  expect(importPrices(file).refusal).toMatch(cause);
});

it('adds none of a table that a calculation could not hold', () => {
  const read = importSchedule(HEAD + Array.from({ length: 2001 }, (_, at) => `${at},H16,1,900`).join('\n'));
  expect(read.problem).toMatch(/2,001 marks.*at most 2,000/);
  expect(read.value).toBeUndefined();
});

it('runs no formula: it takes the value that was saved with one, and text stays text', () => {
  const sheet = utils.aoa_to_sheet([
    ['Member', 'Mark', 'Size', 'Qty', 'Length'],
    ['=HYPERLINK("x")', '1-2', 'H16', 3, { t: 'n', f: '1+1', v: 4400 }],
    ['<b>__proto__</b>', { t: 'n', v: 7, z: '00' }, 'H16', 3, 900],
    [null, 'x', 'H16', 3, { t: 'e', v: 0x17 }],
    [null, 'y', 'H16', 3, { t: 'n', v: 45_000, z: 'd-mmm' }],
  ]);
  const read = importSchedule(workbookOf({ sheet }));
  expect(read.schedule.members.map(({ name }) => name)).toEqual(['=HYPERLINK("x")', '<b>__proto__</b>']);
  expect(read.marks.map(({ name, whole }) => [name, whole.cutLength])).toEqual([
    ['1-2', 4.4],
    ['07', 0.9],
  ]);
  expect(read.reasons).toEqual({ 4: '“#REF!” is not a length', 5: '“2023-03-15 (a date)” is not a length' });
  expect(importSchedule(`${HEAD}1,H16,=2*6,900\n2,H16,1,900`).reasons[2]).toMatch(/“=2\*6”, is not a whole number/);
});
