import {mergeFields} from '@/services/metadata/read/mergeFields';
import {parseXmp} from '@/services/metadata/read/xmp';

import {createXmp} from '../../support/importFixtures';

const parseProperties = properties => parseXmp(createXmp(properties));
const parseElements = (xml: string) =>
  parseXmp(createXmp({}).replace('</rdf:Description>', end => xml + end));

test.each([
  ['2024-01-31T23:30:00-08:00', '2024-01-31T23:30:00-08:00'],
  ['2024-01-31T23:30:00.25+0530', '2024-01-31T23:30:00+05:30'],
  ['2024-01-31T23:30Z', '2024-01-31T23:30:00+00:00'],
  ['2024:01:31 23:30:00', '2024-01-31T23:30:00'],
  ['1962', '1962-01-01T00:00:00'],
  ['2023-02-30T10:00:00', undefined],
  ['01/02/2024', undefined],
])('the date %s is %s', (text, expected) => {
  expect(parseProperties({'xmp:CreateDate': text}).capturedAt).toBe(expected);
});

test.each([
  ['48,30N', '21,15.0E', {lat: 48.5, lng: 21.25}],
  ['34,45,0S', '56,15,0W', {lat: -34.75, lng: -56.25}],
  ['-34.75', '0', {lat: -34.75, lng: 0}],
  ['0,0N', '0,0E', undefined],
  ['91,0N', '1,0E', undefined],
  ['48,30N', '', undefined],
])('the position %s %s is %j', (lat, lng, expected) => {
  const properties = {'exif:GPSLatitude': lat, 'exif:GPSLongitude': lng};
  expect(parseProperties(properties).position).toEqual(expected);
});

test.each([
  ['-1', 0],
  ['3.0', 3],
  ['9', 5],
  ['high', undefined],
])('the rating %s is %s', (text, expected) => {
  expect(parseProperties({'xmp:Rating': text}).rating).toBe(expected);
});

test('a property is found under any namespace prefix', () => {
  const xmp = createXmp({'xmp:Rating': '4'}).replace(/\bxmp\b/g, 'xap');
  expect(parseXmp(xmp).rating).toBe(4);
});

test('develop settings beside a property do not hide it', () => {
  const {rating} = parseProperties({
    'xmlns:crs': 'http://ns.adobe.com/camera-raw-settings/1.0/',
    'crs:Exposure2012': '+0.30',
    'xmp:Rating': '4',
    'crs:Contrast2012': '',
  });
  expect(rating).toBe(4);
});

test('a translated title gives its default language', () => {
  const {title} = parseElements(`<dc:title><rdf:Alt>
    <rdf:li xml:lang="fi">Kunnantalo</rdf:li>
    <rdf:li xml:lang="x-default">Town Hall</rdf:li>
  </rdf:Alt></dc:title>`);
  expect(title).toBe('Town Hall');
});

test('a bare ampersand is kept', () => {
  const {title} = parseElements('<dc:title>Herzog & de Meuron</dc:title>');
  expect(title).toBe('Herzog & de Meuron');
});

test.each([
  ['AODateCreated', '1952-06-01', 1952],
  ['AOCircaDateCreated', '447 BC', -447],
  ['AOCircaDateCreated', 'circa 126', 126],
  ['AOCircaDateCreated', '12th century', undefined],
  ['AOCircaDateCreated', '19. Jahrhundert', undefined],
  ['AOCircaDateCreated', '12 May 1952', 1952],
  ['AOCircaDateCreated', 'c. 2560 BCE', -2560],
  ['AODateCreated', '0000:00:00', undefined],
])('the artwork’s %s %s is the year %s', (name, text, expected) => {
  const {artworkYear} = parseElements(`<Iptc4xmpExt:ArtworkOrObject>
    <rdf:Bag><rdf:li Iptc4xmpExt:${name}="${text}"/></rdf:Bag>
  </Iptc4xmpExt:ArtworkOrObject>`);
  expect(artworkYear).toBe(expected);
});

test('every location that is shown gives its names', () => {
  const fields = parseElements(`<Iptc4xmpExt:LocationShown><rdf:Bag>
    <rdf:li Iptc4xmpExt:Sublocation="Ribeira" Iptc4xmpExt:City="Porto"/>
    <rdf:li rdf:parseType="Resource"><Iptc4xmpExt:City>Gaia</Iptc4xmpExt:City></rdf:li>
  </rdf:Bag></Iptc4xmpExt:LocationShown>`);
  expect(fields).toMatchObject({
    sublocations: ['Ribeira'],
    areaNames: ['Porto', 'Gaia'],
  });
});

test('IPTC’s lossy copies of XMP keywords are dropped', () => {
  const longKeyword = 'béton '.repeat(12).trim();
  const {keywords} = mergeFields({
    xmp: {keywords: ['Łódź', longKeyword]},
    iptc: {keywords: ['?ód?', longKeyword.slice(0, 55), 'brick']},
  });
  expect(keywords).toEqual(['Łódź', longKeyword, 'brick']);
});
