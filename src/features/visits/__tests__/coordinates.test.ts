import { formatLocation, parseCoordinates } from '../model/coordinates';

test.each([
  '-23.55, -46.625',
  '  -23.55,-46.625\n',
  '-23,55; -46,625',
  '-23,55,-46,625',
  '(-23,5500000, -46,6250000)',
  '−23.55 −46.625',
  '\u200E-23.55,\u00A0-46.625',
  'Lat: -23.55 Long: -46.625',
  '23,55000° S, 46,62500° O',
  '23.55s 46.625w',
  `23°33'00.0"S 46°37'30.0"W`,
  '23º 33’ S, 46º 37’ 30” O',
  'https://www.google.com/maps/@-23.55,-46.625,17z',
  'https://www.google.com/maps/place/Sé/@-23.1,-46.1,9z/data=!3d-23.55!4d-46.625',
  'https://maps.google.com/?q=-23.55%2C-46.625',
])('parseCoordinates reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(-23.55, 6), lng: expect.closeTo(-46.625, 6) });
});

test('parseCoordinates keeps a northern latitude positive', () => {
  expect(parseCoordinates('2,82° N, 60,67° O')).toEqual({ lat: 2.82, lng: -60.67 });
});

test.each(['', '-23,55', '-23.55', 'Av. Paulista, 1200', '1.5, 2.5, 3.5', 'https://maps.app.goo.gl/a1B2'])(
  'parseCoordinates finds no pair in %j',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test('formatLocation rounds the accuracy up', () => {
  expect(formatLocation({ lat: -23.55052, lng: -46.633308, accuracyMeters: 11.2 })).toMatch(
    /^-23\.55052, -46\.63331 \(±12\sm\)$/,
  );
});
