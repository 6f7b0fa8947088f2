import { isSameAddress } from '@/admin/imports/inventory/address';

test.each([
  ['6 Elm Street', '6 elm st.'],
  ['6 Elm Street', '6 Elm St NE, Washington'],
  ['100 North Main Street', '100 N. Main St'],
])('isSameAddress is true for "%s" and "%s"', (left, right) => {
  expect(isSameAddress(left, right)).toBe(true);
});

test.each([
  ['100 North Main Street', '100 South Main Street'],
  ['100 Main St NE', '100 Main St SE'],
  ['100 Main Street', '100 Main Avenue'],
  ['100 Main Street', '10 Main Street'],
])('isSameAddress is false for "%s" and "%s"', (left, right) => {
  expect(isSameAddress(left, right)).toBe(false);
});
