import fc from 'fast-check';

import {classifyText} from '@/services/export/location/textRules';

test.each([
  '12 Acacia Avenue',
  '432 Park Avenue',
  '12 Flask Walk',
  '12 flask walk',
  'Living room 12 Flask Walk',
  '12 FLASK WALK',
  '221 Maple Dr',
  'https://homes.example/12-flask-walk',
  'flat 2, 221b baker st.',
  '350 W 42nd Street',
  '30 St Mary Axe',
  '1 Poultry, London',
  '1600 Broadway',
  '7 Bedford Square kitchen',
  '12-14 Cromwell Place',
  'Acacia Road',
  'Acacia Road extension',
  'Kitchen, St John’s Lane',
  'Rua das Flores',
  'rua das flores 12',
  '25 bis rue Franklin',
  '4 place des Vosges',
  'Piazza Navona 14',
  'Via Roma 3',
  'Plaza de España, 5',
  'Hauptstraße 5',
  'Berliner Str. 12',
  'Unter den Linden 77',
  'Prinsengracht 263',
  'Mannerheimintie 13',
  'Kongens Nytorv 1',
  'ul. Długa 5',
  'ул. Тверская, 7',
  '東京都港区芝公園4-2-8',
  '芝公園４丁目２−８',
  '北京市朝阳区建国路88号',
  '서울특별시 중구 세종대로 110',
  'GU1 2AB',
  '10115 Berlin',
  'Plano, IL 60545',
])('"%s" may be an address', text => {
  expect(classifyText(text)).toBe('uncertain');
});

test.each([
  'geo:lat=41.1596',
  '41.1596, -8.6597',
  '41.16, -8.66',
  '41,1596 8,6597',
  '41.16°N 8.66°W',
  'N 41 09.583 W 008 39.582',
  '41°09′35″N',
  '41°09\'35" -8°39\'35"',
  '41 deg 9\' 35.00" N',
  'lat 41.16',
  'https://maps.example/@41.1596,-8.6597,17z',
  'https://maps.example/#map=17/41.15960/-8.65970',
  '8CHH585R+R4',
  '///filled.count.soap',
  '29T 528553 4556526',
  'TQ 2653 8580',
])('"%s" holds coordinates', text => {
  expect(classifyText(text)).toBe('location');
});

test.each([
  'Level 2 roof terrace',
  'Level 2 Roof Terrace',
  'Level 3 garden terrace',
  '100 mm square tiles',
  'Bathroom with 100 mm square tiles',
  '600 x 600 square',
  '2 storey terrace',
  '3-Bedroom Mews',
  'Access via stair 2',
  'Phase 2 access road',
  '1:50 street elevation',
  '3 steps to terrace',
  '2 doors onto the street',
  '12 m wide road',
  '5 Points of Architecture',
  'bath',
  'Alvar Aalto',
  'street',
  'gravel road',
  'Street Furniture',
  '1930s high street',
  '1962 brick terrace',
  'Plate 3 St Paul’s',
  'found via Pinterest',
  'Case Study House No. 8',
  'Learning from Las Vegas',
  '45° mitre',
  '1.200, 2.400',
  '2400 x 1200 mm',
  'A4 2up',
  'RAL 7016',
  'https://example.org/2019/05/14/brick-terrace',
  '東京タワー',
  'https://doi.org/10.1080/13602365.2019.1671480',
  'Frampton, Modern Architecture, p. 214',
])('"%s" raises no question', text => {
  expect(classifyText(text)).toBe('plain');
});

test('any position written in decimal degrees is recognised', () => {
  const arbitraryDegrees = max => fc.double({min: -max, max, noNaN: true});
  const property = fc.property(
    arbitraryDegrees(90),
    arbitraryDegrees(180),
    fc.integer({min: 4, max: 8}),
    fc.constantFrom(', ', ',', ' ', '; '),
    (lat, lng, digitCount, separator) => {
      const text = [lat, lng].map(value => value.toFixed(digitCount));
      expect(classifyText(`Site ${text.join(separator)}`)).toBe('location');
    },
  );
  fc.assert(property, {seed: 3});
});
