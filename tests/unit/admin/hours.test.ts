import { wholeNumber } from '@/admin/table/cells';
import { parseHours } from '@/admin/table/hours';
import { timeOfDay } from '@/admin/table/times';

const DAILY = '0123456';

/** The weekdays of each period, such as { '17:00-08:00': '12345' }. */
function week(text: string) {
  const periods = {};
  for (const { weekday, open, close } of parseHours(text))
    periods[`${open}-${close}`] = (periods[`${open}-${close}`] ?? '') + weekday;
  return periods;
}

test.each([
  ['17:00-8:00', { '17:00-08:00': DAILY }],
  ['5pm to 7am', { '17:00-07:00': DAILY }],
  ['5:30 P.M. – 7 A.M. nightly', { '17:30-07:00': DAILY }],
  ['1700-0800', { '17:00-08:00': DAILY }],
  ['17.30 - 8.00', { '17:30-08:00': DAILY }],
  ['17:00:00-08:00:00', { '17:00-08:00': DAILY }],
  ['08:00-12:00', { '08:00-12:00': DAILY }],
  ['18:00-24:00', { '18:00-00:00': DAILY }],
  ['noon until midnight', { '12:00-00:00': DAILY }],
  ['12am-12pm', { '00:00-12:00': DAILY }],
  ['9-5pm', { '09:00-17:00': DAILY }],
  ['1-3pm', { '13:00-15:00': DAILY }],
  ['10-6am', { '22:00-06:00': DAILY }],
  ['24 hours', { '00:00-00:00': DAILY }],
  ['Open 24 hours a day, 7 days a week', { '00:00-00:00': DAILY }],
  ['24/7', { '00:00-00:00': DAILY }],
  ['Mon-Fri 9am-12pm, 1pm-3pm', { '09:00-12:00': '12345', '13:00-15:00': '12345' }],
  ['M-F 9:00-12:00 and 13:00-15:00', { '09:00-12:00': '12345', '13:00-15:00': '12345' }],
  ['Fri-Mon: 8pm-6am', { '20:00-06:00': '0156' }],
  ['Tues. & Thurs. 10am-2pm; Saturdays 24 hrs', { '10:00-14:00': '24', '00:00-00:00': '6' }],
  ['9am-5pm weekdays, 10am-2pm weekends', { '09:00-17:00': '12345', '10:00-14:00': '06' }],
  ['Monday through Friday 9am-5pm, closed Sat and Sun', { '09:00-17:00': '12345' }],
  ['Daily 5pm-7am, Sunday closed', { '17:00-07:00': '123456' }],
  ['5pm-7am except Wednesday', { '17:00-07:00': '012456' }],
  ['every day except Sunday 5pm-7am', { '17:00-07:00': '123456' }],
  ['M-W-F 9am-12pm', { '09:00-12:00': '135' }],
  ['Tue - Thu - Sat 9am-12pm', { '09:00-12:00': '246' }],
  ['00:00-23:59', { '00:00-00:00': DAILY }],
  ['Weekdays 5pm-7am, weekends 24 hours', { '17:00-07:00': '1234', '17:00-00:00': '5', '00:00-00:00': '06' }],
  ['Nightly, 7 days a week, 7pm-7am', { '19:00-07:00': DAILY }],
  ['Closed', {}],
])('hours: %s', (text, expected) => expect(week(text)).toEqual(expected));

test.each([
  ['9:00-5:00', /ambiguous/],
  ['09:00-05:00', /ambiguous/],
  ['9-5', /ambiguous/],
  ['7:00-8:00', /ambiguous/],
  ['5pm-7', /ambiguous/],
  ['Mon 9:00-17:00, Tue 9:00-5:00', /ambiguous: 9:00-5:00/],
  ['every other Friday', /weekly schedule, because of “other”/],
  ['1st and 3rd Monday 9am-1pm', /weekly schedule/],
  ['7pm-7am Nov-Mar', /weekly schedule/],
  ['7pm-7am when below 32', /weekly schedule/],
  ['by appointment', /weekly schedule/],
  ['T 9am-5pm', /weekly schedule/],
  ['7pm', /weekly schedule/],
  ['25:00-07:00', /not a time of day/],
  ['17:75-07:00', /not a time of day/],
  ['Nightly Mon-Thu 7pm-7am', /both every day and certain days/],
  ['Mon-Fri', /which hours go with which days/],
  ['closed Sunday', /which hours go with which days/],
  ['9am-5pm, Sat 10am-2pm', /which hours go with which days/],
])('hours: %s is never guessed', (text, message) => expect(() => parseHours(text)).toThrow(message));

test('a single time must show whether it is morning or evening', () => {
  expect(['9pm', '21:00', '09:00', '9:00:00 PM', 'midnight'].map(timeOfDay)).toEqual([
    '21:00',
    '21:00',
    '09:00',
    '21:00',
    '00:00',
  ]);
  expect(() => timeOfDay('10:00')).toThrow('morning or evening');
});

test('whole numbers are read as spreadsheets write them', () => {
  expect(['48', '48.0', '48,00', '48 beds', '4.8E+01', '４８'].map(wholeNumber)).toEqual(Array(6).fill(48));
  expect(['1,200', '1 200', '1,200.00', '1.200,00', '1’200'].map(wholeNumber)).toEqual(Array(5).fill(1200));
  expect(() => wholeNumber('1.200')).toThrow('could be 1.2 or 1200');
  expect(() => wholeNumber('12.5')).toThrow('not a whole number');
  expect(() => wholeNumber('−3')).toThrow('negative');
  for (const text of ['20-30', 'about 40', '40+', '0x10', '1e999']) expect(() => wholeNumber(text)).toThrow(/not a/);
});
