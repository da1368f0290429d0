import { expect, test } from 'vitest';
import { dialledNumber, phoneField } from '../contacts';

test.each([
  '1234567',
  '123456789012345',
  '+44 7700 900123',
  '(555) 010-0199',
  '0171/2345678',
  '(+33) 6.39.98.12.34',
])('%s is a phone number', phone => {
  expect(phoneField.parse(phone)).toBe(phone);
});

test.each([
  '',
  '123456',
  '1234567890123456',
  '(1) 2-3-4.5.6',
  '0770+0900123',
  'call 07700900123',
])('"%s" is refused as a phone number', phone => {
  expect(phoneField.safeParse(phone).error.issues).toMatchObject([
    { message: 'phone' },
  ]);
});

test('a number pasted from an address book reads as if typed', () => {
  const pasted = '\u202a+1\u00a0(555)\u00a0010\u20110199\u202c\n';
  expect(phoneField.parse(pasted)).toBe('+1 (555) 010-0199');
});

test.each([
  ['(555) 010-0199', '5550100199'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['(0)7700 900123', '07700900123'],
])('%s is dialled as %s', (phone, dialled) => {
  expect(dialledNumber(phone)).toBe(dialled);
});
