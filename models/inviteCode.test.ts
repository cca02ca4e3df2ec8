import {expect, test} from 'vitest';
import {parseInviteCode} from './inviteCode';

test.each([
  'ABCD2345',
  'abcd2345',
  ' Abcd 2345\n',
  'ABCD-2345',
  '*ABCD2345*',
  '\u200EABCD2345\u200E',
  'ABCD२३४५',
  'https://example.com/g/ABCD2345',
  'https://example.com/g/abcd2345/?lang=mr',
  'HTTPS://EXAMPLE.COM/G/ABCD2345',
  'gallihaat://g/ABCD2345',
  'Join "SHANKARA" on GalliHaat: https://example.com/g/ABCD2345\nInvite code: ABCD2345',
  'आमंत्रण कोड: ABCD2345',
  'Everyone, the code is ABCD2345.',
])('parseInviteCode reads the code from %j', text => {
  expect(parseInviteCode(text)).toBe('ABCD2345');
});

test.each(['', 'ABCD234', 'ABCD23456', 'https://example.com/g/ABCD23456', 'ABCD2345 or WXYZ6789'])(
  'parseInviteCode returns null for %j',
  text => {
    expect(parseInviteCode(text)).toBeNull();
  },
);
