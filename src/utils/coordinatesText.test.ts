import {parseCoordinates} from './coordinatesText';

test.each([
  '18.5074, 73.8077',
  ' 18.5074 73.8077 ',
  '(18.5074,73.8077)',
  '18.5074° N, 73.8077° E',
  '१८.५०७४, ७३.८०७७',
  'https://maps.invalid/place/@18.5074,73.8077,17z',
])('reads "%s"', text => {
  expect(parseCoordinates(text)).toEqual({lat: 18.5074, lng: 73.8077});
});

test.each(['', 'Kothrud', '18.5074', '18.5074, 73', '73.8077, 18.5074', '-18.5074, 73.8077'])(
  'refuses "%s"',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
