import {parseDeepLink} from './deepLinks';

const STORE_ID = '3f2b8c1e-9d4a-4e7b-8a6f-0c5d2e1b7a90';

test.each([
  `gallihaat://s/${STORE_ID}`,
  `https://gallihaat.example/s/${STORE_ID}/`,
  `https://gallihaat.example/s/${STORE_ID}?lang=mr#top`,
  `HTTPS://GALLIHAAT.EXAMPLE/S/${STORE_ID.toUpperCase()}`,
])('%s opens the store', url => {
  expect(parseDeepLink(url)).toEqual({name: 'Storefront', params: {storeId: STORE_ID}});
});

test.each(['gallihaat://g/ABCD2345', 'https://gallihaat.example/g/abcd2345?lang=hi'])(
  '%s opens the invite',
  url => {
    expect(parseDeepLink(url)).toEqual({name: 'JoinGroup', params: {inviteCode: 'ABCD2345'}});
  },
);

test.each([
  `gallihaat://s/${STORE_ID.slice(0, 20)}`,
  `gallihaat://s/${STORE_ID}/../../me`,
  'gallihaat://g/ABC',
  'https://gallihaat.example/privacy',
  `upi://s/${STORE_ID}`,
])('%s opens nothing', url => {
  expect(parseDeepLink(url)).toBeNull();
});
