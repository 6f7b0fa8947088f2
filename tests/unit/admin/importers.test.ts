import { admin } from '@/tests/support/admin';
import { clearScratch, fileOf } from '@/tests/support/tables';

afterAll(clearScratch);

const reader =
  (kind) =>
  async (...lines: string[]) =>
    (await admin(`import-${kind}`, fileOf(lines.join('\n')), '--dry-run', '--json')).json;
const problem = (row, message) => ({ row, message: expect.stringMatching(message) });
const pluck = ({ items }, ...fields) => items.map((item) => fields.map((field) => item[field]));

describe('inventory', () => {
  const read = reader('inventory');

  test('a dry run needs no project, says what it matched and leaves unknown facts unknown', async () => {
    const { code, json, err } = await admin(
      'import-inventory',
      fileOf('FACILITY_NAME,NUMBER_OF_BEDS,WARD\nQuay House,48.0,6'),
      '--dry-run',
      '--json',
    );
    expect(code).toBe(0);
    expect(json).toEqual({
      items: [
        expect.objectContaining({
          name: 'Quay House',
          capacity: 48,
          hours: null,
          pets: null,
          checkOut: '11:00',
          confidential: false,
        }),
      ],
      problems: [],
    });
    expect(err).toMatch(/capacity +← +NUMBER_OF_BEDS\nNot used: WARD/);
  });

  test('reads the facts that a file has', async () => {
    const { items } = await read(
      'Name,Capacity,Kind,Status,Phone,Last intake,Check-out,Ages served,Pets,Couples,Wheelchair accessible,ID required',
      'Quay House,12,Shelter bed,Closed,207 555 0100,9pm,7:00,18-24,Yes,no,?,TRUE',
    );
    expect(items[0]).toMatchObject({
      reservable: false,
      phone: '207 555 0100',
      lastIntake: '21:00',
      checkOut: '07:00',
      minAge: 18,
      maxAge: 24,
      pets: true,
      couples: false,
      stepFree: null,
      idRequired: true,
    });
  });

  test.each([
    ['Men & Women', ['women', 'men']],
    ['Single adult women', ['women']],
    ['Mixed Adult', ['women', 'men']],
    ['Women and children', ['women', 'families']],
    ['SMF+HC', ['women', 'men', 'families']],
    ['No men', null],
    ['Youth', null],
  ])('who is served: %s', async (text, serves) =>
    expect((await read('Name,Beds,Serves', `A,1,${text}`)).items[0].serves).toEqual(serves),
  );

  test('hours can be a column per weekday, or an opening and a closing time', async () => {
    const expected = [1, 2].map((weekday) => ({ weekday, open: '17:00', close: '07:00' }));
    expect(
      pluck(await read('Name,Beds,Mon,Tuesday,WED,Thu', 'A,1,5pm-7am,17:00-7:00,closed,', 'B,1,,,,'), 'hours'),
    ).toEqual([[expected], [null]]);
    expect(pluck(await read('Name,Beds,Days,Opens,Closes', 'A,1,Mon-Tue,5pm,7am'), 'hours')).toEqual([[expected]]);
  });

  test('X and Y are a position only if they are degrees', async () => {
    expect(pluck(await read('Name,Beds,X,Y', 'A,1,-70.25,43.66', 'B,1,0,0'), 'position')).toEqual([
      [{ lat: 43.66, lng: -70.25 }],
      [null],
    ]);
    expect(pluck(await read('Name;Beds;X;Y', 'A;1;-70,255;43,661'), 'position')).toEqual([
      [{ lat: 43.661, lng: -70.255 }],
    ]);
    expect(pluck(await read('Name,Beds,X,Y', 'A,1,400457.58,131430.9', 'B,1,80,45'), 'position')).toEqual([
      [null],
      [null],
    ]);
  });

  test('a DV row is confidential, and its whereabouts are printed nowhere', async () => {
    const file = fileOf(
      'Name,Beds,Target Population B,Address,Lat,Lon\nHaven,9,dv,7 Secret Lane,43.123,oops\nQuay,5,NA,1 Quay St,43.6,-70.2',
    );
    const { json, out, err } = await admin('import-inventory', file, '--dry-run', '--json');
    expect(pluck(json, 'confidential', 'address')).toEqual([
      [true, null],
      [false, '1 Quay St'],
    ]);
    expect(out + err).not.toMatch(/Secret|43\.123/);
  });

  test.each([
    ['Haven,DV - survivors,no,', true],
    ['County Domestic Violence Shelter,,,', true],
    ['DV Smith House,,no,', false],
    ['Quay,Non-DV,,', false],
    ['Quay,,no,Refer DV cases to the hotline', false],
    ['Quay,,,Free and confidential advice', false],
    ['Haven,Women fleeing violence,,', true],
    ['Haven,IPV,,', true],
    ['Haven,,X,', true],
    ['Haven,,,D.V.', true],
  ])('confidential: %s', async (line, confidential) => {
    const { items } = await read('Beds,Name,Special population,Confidential,Notes', `1,${line}`);
    expect(items).toMatchObject([{ confidential }]);
  });

  test.each([
    ['Address', 'Undisclosed location'],
    ['Confidential location?', '✓'],
    ['Confidential,DV', 'no,yes'],
  ])('a refuge is also marked by %s: %s', async (headings, cells) => {
    const { items } = await read(`Name,Beds,Lat,Lng,${headings}`, `Haven,9,43.1,-70.1,${cells}`, 'Quay,5,43.6,-70.2');
    expect(items).toMatchObject([{ confidential: true, address: null, position: null }, { confidential: false }]);
  });

  test.each([
    ['Notes', 'DV survivors only', 'Ring first'],
    ['Notes', 'Address is confidential', ''],
    ['DV_PROGRAM', 'Y', 'N'],
    ['DV Beds', '9', '0.0'],
  ])('a hint of a refuge in %s (%s) stops the import until it is answered', async (heading, hint, other) => {
    const { problems } = await read(`Name,Beds,${heading}`, `Haven,9,${hint}`, `Quay,5,${other}`);
    expect(problems).toEqual([problem(2, `“${heading}” suggests that this is a refuge`)]);
  });

  test('subtotals and totals add no beds, and a shelter with such a name keeps its own', async () => {
    const rows = ['A,10', 'B,20', 'North total,30', 'Total Care,4', 'All Saints,5', 'Total South,9', 'All shelters,39'];
    expect(pluck(await read('Name,Beds', ...rows), 'name').flat()).toEqual(['A', 'B', 'Total Care', 'All Saints']);
  });

  test('days named in the heading limit its hours', async () => {
    const weekdays = async (heading) =>
      (await read(`Name,Beds,${heading}`, 'A,1,9am-5pm')).items[0].hours.map(({ weekday }) => weekday).join('');
    expect(await weekdays('Hours (Mon-Fri)')).toBe('12345');
    expect(await weekdays('Hours (local time)')).toBe('0123456');
  });

  test('rows that share a name lose no beds', async () => {
    const found = await read(
      'Organization Name,Project Name,Address,Inventory Type,Total Beds',
      'Mission,Hope Place,,C,133',
      'Mission,Hope Place,,N,28',
      'Mission,Hope Place,,U,10',
      'Dawn,Vouchers,,C,2',
      'Lifeline,Vouchers,,C,5',
      'Share,Church,1 Elm St,C,8',
      'Share,Church,2 Oak St,C,9',
    );
    expect(pluck(found, 'name', 'capacity', 'reservable')).toEqual([
      ['Hope Place', 161, true],
      ['Hope Place (under development)', 10, false],
      ['Vouchers (Dawn)', 2, true],
      ['Vouchers (Lifeline)', 5, true],
      ['Church (1 Elm St)', 8, true],
      ['Church (2 Oak St)', 9, true],
    ]);
  });

  test('a daily series is not taken for a list', async () => {
    expect(await read('OCCUPANCY_DATE,Name,Beds', '2022-01-01,A,5', '2022-01-02,A,6')).toEqual({
      items: [],
      problems: [problem(1, /2 dates.*--only "OCCUPANCY_DATE=2022-01-02"/)],
    });
  });

  test('every bad row is named with its cause', async () => {
    const { problems } = await read(
      'Name,Beds,Hours,Lat,Lng,Ages',
      'A,5,9:00-5:00',
      'B,5,every other Friday',
      'C,many',
      'D,',
      ',5',
      'E,5,"8am-2pm, 1pm-5pm"',
      'F,5,,95,10',
      'G,5,,45',
      'H,200000',
      'I,1',
      'i,2',
      'J,1,,,,30-20',
    );
    expect(problems).toEqual([
      problem(2, /^Hours “9:00-5:00” is ambiguous/),
      problem(3, /weekly schedule/),
      problem(4, /^Beds “many” is not a number/),
      problem(5, /^Beds is empty/),
      problem(6, /^Name is empty/),
      problem(7, /overlaps/),
      problem(8, /Latitude must be/),
      problem(9, /^Lng is empty/),
      problem(10, /at most 100,000/),
      problem(12, /also on row 11/),
      problem(13, /^Ages “30-20”/),
    ]);
  });
});

test('staff: names, addresses and roles', async () => {
  expect(
    await reader('staff')(
      'First name,Surname,E-mail,Role,Status',
      'Ana,Ruiz,Ana Ruiz <ANA@Harbour.test>,Placement Co-ordinator,Active',
      'Bo,,bo@harbour.test,,',
      'Cy,Lee,cy@harbour.test,worker,Left',
      'Di,Fox,ana@harbour.test,worker,',
      'Ed,Kay,ed at harbour,worker,',
      'Flo,May,flo@harbour.test,admin,',
    ),
  ).toEqual({
    items: [
      { email: 'ana@harbour.test', displayName: 'Ana Ruiz', role: 'coordinator' },
      { email: 'bo@harbour.test', displayName: 'Bo' },
    ],
    problems: [
      problem(5, /also on row 2/),
      problem(6, /not one email address/),
      problem(7, /neither worker nor coordinator/),
    ],
  });
});

test('providers: one safe channel each, and never a home page', async () => {
  expect(
    await reader('providers')(
      'Name,Email,Webhook,Website',
      'Parks,mailto:Parks@harbour.test,,https://harbour.test',
      'Roads,,https://harbour.test/Hook',
      'Fire,,,https://harbour.test',
      'Water,,http://harbour.test/hook',
      'Waste,,https://me:secret@harbour.test',
      'Health,a@harbour.test; b@harbour.test',
    ),
  ).toEqual({
    items: [
      { name: 'Parks', contactChannel: 'mailto:parks@harbour.test' },
      { name: 'Roads', contactChannel: 'https://harbour.test/Hook' },
    ],
    problems: [
      problem(4, /no email address or webhook/),
      problem(5, /not an https/),
      problem(6, /holds a login/),
      problem(7, /not one email/),
    ],
  });
});

test('templates: a title carries down, and options keep their own punctuation', async () => {
  const { items, problems } = await reader('templates')(
    'Assessment,Question,Answer type,Choices',
    'Intake,Income?,,"Under $1,000, More"',
    ',Veteran?,Yes/No,',
    ',Safe?,choice,Yes/No/N/A',
    ',Notes,,',
    ',Where?,choice,',
    ',When?,date,',
    ',Age?,number,1|2',
  );
  expect(items).toEqual([
    {
      title: 'Intake',
      questions: [
        { id: 'q1', text: 'Income?', kind: 'choice', options: ['Under $1,000', 'More'] },
        { id: 'q2', text: 'Veteran?', kind: 'choice', options: ['Yes', 'No'] },
        { id: 'q3', text: 'Safe?', kind: 'choice', options: ['Yes', 'No', 'N/A'] },
        { id: 'q4', text: 'Notes', kind: 'text' },
      ],
    },
  ]);
  expect(problems).toEqual([
    problem(6, /Choices is empty/),
    problem(7, /“date” is not/),
    problem(8, /cannot have options/),
  ]);
});
