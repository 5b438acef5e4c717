/** Seeded, made-up tags, dates and places for the sample pictures. */

import times from 'lodash/times';

import {listTerms, type ItemType} from '@/constants/vocabulary';
import {normalizeRecord} from '@/services/records/normalizeRecord';
import {
  createBlankRecord,
  type Item,
  type Tag,
} from '@/services/records/records';
import {toLocalTimestamp} from '@/utils/dates';

import type {Random} from './random';
import type {SamplePicture} from './samplePictures';
import type {SceneName} from './scenes';
import {TOWNS} from './towns';

const SCENE_SUBJECTS: Record<SceneName, {termIds: string[]; titles: string[]}> =
  {
    spiralStair: {
      termIds: ['element.circulation.spiral-stair'],
      titles: ['Library stair', 'Tower stair'],
    },
    colonnade: {
      termIds: [
        'element.structure.vault',
        'building.heritage',
        'building.public',
      ],
      titles: ['Cloister', 'Long gallery'],
    },
    tower: {
      termIds: [
        'building.office',
        'building.commercial',
        'element.details.corner',
      ],
      titles: ['Corner tower', 'Head office'],
    },
    arcade: {
      termIds: [
        'building.civic',
        'element.structure.arch',
        'element.envelope.loggia',
      ],
      titles: ['Town hall', 'Market arcade'],
    },
    plan: {
      termIds: ['graphic.plan', 'graphic.drawing'],
      titles: ['Ground floor', 'Summer house'],
    },
    facade: {
      termIds: [
        'element.envelope.facade',
        'element.openings.window',
        'building.residential',
      ],
      titles: ['Street front', 'Housing block'],
    },
    courtyard: {
      termIds: [
        'building.landscape',
        'building.hospitality',
        'element.site.water',
      ],
      titles: ['Water court', 'Garden wall'],
    },
    oculus: {
      termIds: [
        'element.openings.skylight',
        'element.roof.dome',
        'element.finishes.ceiling',
      ],
      titles: ['Coffered dome', 'Rotunda'],
    },
    stair: {
      termIds: ['element.circulation.stair', 'element.details.handrail'],
      titles: ['Outside stair', 'Terrace steps'],
    },
    gables: {
      termIds: [
        'building.residential',
        'building.industrial',
        'element.roof.pitched',
      ],
      titles: ['Harbour houses', 'Boat sheds'],
    },
    section: {
      termIds: ['graphic.section', 'graphic.sketch'],
      titles: ['Cross section', 'Studio house'],
    },
  };

const AUTHORS = [
  'Alvar Aalto',
  'Álvaro Siza',
  'Carlo Scarpa',
  'Eileen Gray',
  'Jørn Utzon',
  'Lina Bo Bardi',
  'Louis Kahn',
  'Luis Barragán',
  'Sverre Fehn',
  '安藤忠雄',
];

const KEYWORDS = [
  'precedent',
  'site visit',
  'revisit',
  'lecture',
  'low sun',
  'detail study',
];

function generateTags(random: Random): Tag[] {
  const generateTermTags = (facet: 'material' | 'concept') =>
    times(random.nextInteger(0, 3), () => ({
      facet,
      value: random.pickOne(listTerms(facet)).id,
    }));
  const keywords: Tag[] = random.nextBoolean(0.3)
    ? [{facet: 'keyword', value: random.pickOne(KEYWORDS)}]
    : [];
  return [
    ...generateTermTags('material'),
    ...generateTermTags('concept'),
    ...keywords,
  ];
}

function generateDescription(
  random: Random,
  sceneName: SceneName,
): Partial<Item> {
  const {termIds, titles} = SCENE_SUBJECTS[sceneName];
  const termId = random.pickOne(termIds);
  const segments = termId.split('.');
  const type = segments[0] as ItemType;
  if (random.nextBoolean(0.03)) return {};
  if (random.nextBoolean(0.03)) return {type};
  const room = random.nextBoolean() ? random.pickOne(listTerms('room')) : null;
  return {
    type,
    category: segments.slice(0, 2).join('.'),
    value: segments.length === 3 ? termId : null,
    room: room && type === 'building' ? room.id : null,
    tags: generateTags(random),
    rating: random.nextBoolean() ? random.nextInteger(1, 5) : 0,
    favourite: random.nextBoolean(0.12),
    title: random.nextBoolean(0.6) ? random.pickOne(titles) : null,
    author: random.nextBoolean(0.6) ? random.pickOne(AUTHORS) : null,
    year: random.nextBoolean(0.6) ? random.nextInteger(1925, 1975) : null,
  };
}

function generateLocation(random: Random): Partial<Item> {
  if (random.nextBoolean(0.15)) return {};
  const town = random.pickOne(TOWNS);
  return {
    lat: town.lat + random.nextFloat(-0.04, 0.04),
    lng: town.lng + random.nextFloat(-0.06, 0.06),
    placeName: `${town.name}, ${town.country}`,
  };
}

export function generateSampleItem(
  random: Random,
  picture: SamplePicture,
  capturedAtMs: number,
  projectIds: string[],
): Item {
  const timestamp = new Date(capturedAtMs).toISOString();
  return normalizeRecord({
    ...createBlankRecord('item', random.nextUuid()),
    ...picture.media,
    ...generateDescription(random, picture.sceneName),
    ...generateLocation(random),
    source: 'camera',
    capturedAt: toLocalTimestamp(capturedAtMs, 120),
    importedAt: timestamp,
    projectIds: random.nextBoolean(0.4) ? [random.pickOne(projectIds)] : [],
  });
}
