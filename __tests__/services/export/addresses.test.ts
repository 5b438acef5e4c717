import {containsAddress} from '@/services/export/location/addresses';

test.each([
  '12 Acacia Avenue',
  'flat 2, 221b baker st.',
  '350 W 42nd Street',
  'Acacia Road',
  'Kitchen, St John’s Lane',
  'Rua das Flores',
  'rua das flores 12',
  '25 bis rue Franklin',
  'Hauptstraße 5',
  'Berliner Str. 12',
  'Prinsengracht 263',
  'GU1 2AB',
  'geo:lat=41.1596',
  '41.1596, -8.6597',
  '41°09′35″N',
])('"%s" is an address', text => {
  expect(containsAddress(text)).toBe(true);
});

test.each([
  'street',
  'gravel road',
  'Street Furniture',
  '1930s high street',
  'Plate 3 St Paul’s',
  'found via Pinterest',
  'Case Study House No. 8',
  'Learning from Las Vegas',
  '45° mitre',
  '1.200, 2.400',
  'A4 2up',
])('"%s" is not an address', text => {
  expect(containsAddress(text)).toBe(false);
});
