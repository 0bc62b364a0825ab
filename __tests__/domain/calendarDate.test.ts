import {
  toLocalDate,
  toLocalNoon,
  validateDate,
} from '../../src/domain/calendarDate';

it.each([
  ['2027-01-11', undefined],
  ['1970-01-01', undefined],
  ['2027-01-12', 'future'],
  ['1969-12-31', 'tooEarly'],
  ['2026-02-30', 'invalid'],
  ['2026-31-12', 'invalid'],
  ['11/01/2027', 'invalid'],
])('validates %s as %s', (date, expected) => {
  expect(validateDate(date, '2027-01-11')).toBe(expected);
});

it('takes today from the local clock just after midnight', () => {
  expect(toLocalDate(new Date(2027, 0, 12, 0, 30))).toBe('2027-01-12');
});

it('keeps a date through the picker round trip', () => {
  expect(toLocalDate(toLocalNoon('2026-08-15'))).toBe('2026-08-15');
});
