import { expect, test } from 'vitest';
import { readSettings } from '../settings';

const REQUIRED = {
  PUBLIC_URL: 'https://rides.example.org/',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'hello@example.org',
  TOKEN_SECRET: 'x'.repeat(32),
};

test('four settings are enough', () => {
  expect(readSettings(REQUIRED)).toMatchObject({
    PUBLIC_URL: 'https://rides.example.org',
    DATABASE_URL: 'postgres://localhost:5432/softpedal',
  });
});

test.each([
  ['PUBLIC_URL', 'rides.example.org', 'the address that riders reach'],
  ['MAIL_FROM', 'Softpedal', 'the address that mail is sent from'],
  ['TOKEN_SECRET', 'short', 'a random secret of 32 characters'],
  ['PORT', '99999', 'a port number'],
  ['TRUSTED_PROXIES', 'true', 'the addresses or subnets'],
  ['ANDROID_CERT_SHA256', 'AB:CD', 'the SHA-256 fingerprints'],
])('%s=%s is answered with what to set', (name, value, advice) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(
    `Set ${name} to ${advice}`
  );
});

test('proxies can be listed by name, address and subnet', () => {
  const TRUSTED_PROXIES = 'loopback, 192.0.2.7,2001:db8::/32';
  expect(
    readSettings({ ...REQUIRED, TRUSTED_PROXIES }).TRUSTED_PROXIES
  ).toEqual(['loopback', '192.0.2.7', '2001:db8::/32']);
});
