import { truncateSync } from 'node:fs';
import { zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { readItems } from '@/admin/imports/importer';
import { importer as inventory } from '@/admin/imports/inventory';
import { importer as providers } from '@/admin/imports/providers';
import { importer as staff } from '@/admin/imports/staff';
import { importer as templates } from '@/admin/imports/templates';
import { clearScratch, csvOf, fileOf, workbookOf } from '@/tests/support/tables';

afterAll(clearScratch);

async function read(importer, content, options = {}) {
  const { items, problems } = await readItems(importer, fileOf(await content), options);
  return { items: items.map((item) => importer.toJson?.(item) ?? item), problems };
}

const SAMPLES = {
  inventory: [
    inventory,
    [
      ['Shelter name', 'Beds', 'Opening hours', 'Address', 'Latitude', 'Longitude'],
      ['St Brigid’s House', 48, '5pm – 7am', '12 Quay Street, Harbour City', 43.6591, -70.2568],
      ['Casa Peña for the Winter', 1200, 'Mon-Fri 9am-12pm, 1pm-3pm', 'The "Old" Mill; rear door', 43.66, -70.25],
    ],
  ],
  staff: [
    staff,
    [
      ['Full name', 'Email', 'Role', 'Can assign'],
      ['Zoë O’Neill', 'zoe@harbour.test', 'Coordinator', 'yes'],
      ['Muñoz, Andrés', 'andres@harbour.test', 'Outreach worker', 'no'],
    ],
  ],
  providers: [
    providers,
    [
      ['Provider', 'Contact'],
      ['Parks, Rivers and Café Services', 'parks@harbour.test'],
      ['The Mayor’s Office', 'https://hooks.harbour.test/Notices?a=1'],
    ],
  ],
  templates: [
    templates,
    [
      ['Template', 'Question', 'Type', 'Options'],
      ['Intake', 'Where did you sleep, last night?', 'choice', 'Outside | A friend’s | Café, bus or station'],
      ['Intake', 'How many nights outside?', 'number', null],
      ['Health', 'Anything else?', 'text', null],
    ],
  ],
};

const headed =
  (change) =>
  ([header, ...rows]) =>
    csvOf([header.map(change), ...rows]);
const RESAVINGS = {
  semicolons: (rows) => csvOf(rows, { delimiter: ';' }).replace(/(\d)\.(\d)/g, '$1,$2'),
  tabs: (rows) => csvOf(rows, { delimiter: '\t' }),
  bars: (rows) => csvOf(rows, { delimiter: '|' }),
  'a byte-order mark and CRLF': (rows) => `\uFEFF${csvOf(rows, { newline: '\r\n', quotes: true })}\r\n`,
  'CR alone': (rows) => csvOf(rows, { newline: '\r' }),
  'UTF-16': (rows) => encode(csvOf(rows, { delimiter: '\t' }), 'utf-16'),
  'Windows-1252': (rows) => encode(csvOf(rows), 'windows-1252'),
  'decomposed accents': (rows) => csvOf(rows).normalize('NFD'),
  'no-break spaces': (rows) => csvOf(rows).replaceAll(' ', '\u00A0'),
  'a space after each comma': (rows) => csvOf(rows, { quotes: true, delimiter: ', ' }),
  'a sep= line': (rows) => `sep=;\n${csvOf(rows, { delimiter: ';' })}`,
  'titles above': (rows) => `Harbour City, January\nName,Our list\n\n${csvOf(rows)}`,
  'blank rows': (rows) => csvOf(rows.flatMap((row) => [row, [], ['', ' ', '']])),
  'a total and a repeated header': (rows) => csvOf([rows[0], rows[1], rows[0], ...rows.slice(2), ['Total', 2]]),
  'capital headings': headed((label) => label.toUpperCase().replaceAll(' ', '_')),
  'asides in headings': headed((label) => ` ${label} (required) `),
  'other columns, in reverse': (rows) => csvOf(rows.map((row, at) => ['', ...row.toReversed(), at || 'Ref', ''])),
  xlsx: (rows) => workbookOf({ List: rows }),
  'xlsx with a cover sheet': (rows) =>
    workbookOf({ Cover: [['Read me']], List: [['Our list'], [], ...rows.map((row) => [null, ...row])] }),
};

describe.each(Object.entries(SAMPLES))('%s', (_, [importer, rows]) => {
  test.each(Object.entries(RESAVINGS))('reads the same with %s', async (_, resave) => {
    const { items } = await read(importer, csvOf(rows));
    expect(items).toHaveLength(2);
    expect(await read(importer, resave(rows))).toEqual({ items, problems: [] });
  });
});

test.each([
  ['nothing', '', 1, /empty/],
  ['a header alone', 'Name,Beds\n', 1, /no rows below/],
  ['no known heading', 'Name,Cots tonight\nA,1', 1, /“Cots tonight”.*--map capacity=COLUMN/],
  ['a heading twice', 'Name,Beds,Beds\nA,1,2', 1, /2 columns are headed “Beds”/],
  ['beds in two columns', 'Name,Beds (men),Beds (women)\nA,1,2', 1, /2 columns are headed “Beds”/],
  ['an unquoted separator', 'Title\n\nName,Beds\nA,1,200', 4, /more cells/],
  ['an open quote', 'Name,Beds\nA,1\n"B,2\nC,3', 3, /quote opens here/],
  ['a formula’s error', 'Name,Beds\n"Two\nlines",1\n#REF!,2', 3, /spreadsheet error/],
  ['no number', 'Name,Beds\nA,n/a', 2, /Beds needs a value in place of “n\/a”/],
  ['too many columns', `Name,Beds${',z'.repeat(1000)}`, 1, /over 1,000 columns/],
  ['no text', Buffer.from(Array.from({ length: 999 }, (_, at) => at % 128)), 1, /neither CSV nor/],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 1, /Save it as .xlsx/],
  ['a zip of something else', zipSync({ 'a.txt': new Uint8Array(1) }), 1, /cannot be read as an .xlsx/],
  ['too many rows', `Name,Beds${'\nA,1'.repeat(100_000)}`, 1, /over 100,000 rows/],
  [
    'too many items',
    csvOf([['Name', 'Beds'], ...Array.from({ length: 2501 }, (_, at) => [`A${at}`, 1])]),
    1,
    /at most 2,500/,
  ],
])('a file with %s names the cause', async (_, content, row, message) => {
  expect((await read(inventory, content)).problems).toEqual([{ row, message: expect.stringMatching(message) }]);
});

test.each(['Casa Peña', 'MAISON THÉRÈSE', 'São João', 'Women’s Inn – “Annex”', 'Foyer d’accueil', 'Müller Straße'])(
  '%s needs no --encoding in Excel’s plain CSV',
  async (name) => {
    const content = encode(`Name,Beds,Hours\n${name},1,noon–midnight`, 'windows-1252');
    expect(await read(inventory, content)).toMatchObject({ items: [{ name }], problems: [] });
  },
);

test.each([
  ['macintosh', 'Casa Peña'],
  ['macintosh', 'Café'],
  ['macintosh', 'García House'],
  ['macintosh', 'St Brigid’s'],
  ['cp850', 'Maison Thérèse'],
  ['windows-1250', 'Naděje'],
  ['windows-1250', 'Dom Gdańsk'],
  ['windows-1250', 'Kovač'],
  ['windows-1251', 'Маяк'],
  ['windows-1254', 'Barış'],
])('in %s, %s is refused until the encoding is named', async (encoding, name) => {
  const content = encode(`Name,Beds\n${name},1`, encoding);
  expect((await read(inventory, content)).problems).toEqual([{ row: 2, message: expect.stringMatching('--encoding') }]);
  expect((await read(inventory, content, { encoding })).items).toMatchObject([{ name }]);
});

test('a file over 20 MB is refused unread', async () => {
  const file = fileOf('Name,Beds\n');
  truncateSync(file, 20_000_001);
  expect((await readItems(inventory, file)).problems[0].message).toMatch('20 MB');
});

test('two sheets with a list need --sheet', async () => {
  const book = workbookOf({
    North: [
      ['Name', 'Beds'],
      ['A', 1],
    ],
    South: [
      ['Name', 'Beds'],
      ['B', 2],
    ],
  });
  expect((await read(inventory, book)).problems[0].message).toMatch('“North”, “South”');
  expect((await read(inventory, book, { sheet: 'south' })).items).toMatchObject([{ name: 'B' }]);
});

test('a workbook’s time cells are times of day', async () => {
  const at = (hour) => ({ value: hour / 24, format: 'hh:mm' });
  const { items, problems } = await read(
    inventory,
    workbookOf({
      A: [
        ['Name', 'Beds', 'Opens', 'Closes'],
        ['A', 1, at(17), at(7)],
        ['B', 1, at(7), at(8)],
      ],
    }),
  );
  expect(items[0].hours[0]).toEqual({ weekday: 0, open: '17:00', close: '07:00' });
  expect(problems).toEqual([{ row: 3, message: expect.stringMatching('7:00-8:00 does not say') }]);
});

test('--map, --only and --encoding settle what cannot be seen', async () => {
  const content = encode('Дом,Beds,Cots,Hours,Ward\nМаяк,1,7,on call,2\nB,1,8,,3', 'windows-1251');
  const options = { map: { name: 'дом', Capacity: 'cots', hours: '' }, only: { ward: '2' }, encoding: 'windows-1251' };
  expect(await read(inventory, content, options)).toMatchObject({
    items: [{ name: 'Маяк', capacity: 7, hours: null }],
    problems: [],
  });
  for (const [wrong, message] of [
    [{ map: { size: 'Beds' } }, 'no field “size”'],
    [{ map: { phone: 'Tel' } }, 'No column gives the phone'],
    [{ only: { Ward: '2' } }, 'not a column'],
    [{ encoding: 'martian' }, 'martian'],
  ]) {
    expect((await read(inventory, 'Name,Beds\nA,1', wrong)).problems[0].message).toMatch(message);
  }
});

describe('merged cells', () => {
  const header = ['Name', 'Beds', 'DV', 'Address', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
  const across = (value, columnSpan) => [{ value, columnSpan }, ...Array(columnSpan - 1).fill(null)];
  const listWith = async (firstBeds, secondBeds) =>
    read(
      inventory,
      await workbookOf({
        Cover: [['Read me']],
        List: [
          across('Our shelters', header.length),
          header,
          ['First', firstBeds, { value: 'Yes', rowSpan: 2 }, '1 Main St', ...across('5pm-7am', 7)],
          ['Second', secondBeds, null, '2 Main St', ...across('24 hours', 5), ...across('Closed', 2)],
        ],
      }),
    );

  test('count in every row and column that they cover', async () => {
    const { items, problems } = await listWith(10, 20);
    expect(problems).toEqual([]);
    expect(items.map(({ confidential, hours }) => [confidential, hours.length])).toEqual([
      [true, 7],
      [true, 5],
    ]);
    expect(JSON.stringify(items)).not.toContain('Main St');
  });

  test('never double a number of beds', async () => {
    const { problems } = await listWith({ value: 30, rowSpan: 2 }, null);
    expect(problems).toEqual([{ row: 4, message: expect.stringContaining('merged with row 3') }]);
  });
});
