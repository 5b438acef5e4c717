import type {ExpandedTags} from 'exifreader';
import castArray from 'lodash/castArray';

import {cleanText, parseTimestamp, type MetadataFields} from './fields';

const AREA_NAMES = [
  'City',
  'Province/State',
  'Country/Primary Location Name',
  'Content Location Name',
] as const;

type IptcTag = {description: string};

function listValues(tag: IptcTag | IptcTag[] = []): string[] {
  return castArray(tag).flatMap(entry => cleanText(entry.description) ?? []);
}

const getText = (tag?: IptcTag | IptcTag[]) => listValues(tag)[0];

export function parseIptcTags(tags: ExpandedTags['iptc']): MetadataFields {
  if (!tags) return {};
  const date = getText(tags['Date Created']);
  return {
    capturedAt:
      parseTimestamp(`${date} ${getText(tags['Time Created'])}`) ??
      parseTimestamp(date),
    title: getText(tags['Object Name']),
    description: getText(tags['Caption/Abstract']),
    keywords: listValues(tags.Keywords),
    sublocations: listValues(tags['Sub-location']),
    areaNames: AREA_NAMES.flatMap(name => listValues(tags[name])),
    city: getText(tags.City),
    state: getText(tags['Province/State']),
    country: getText(tags['Country/Primary Location Name']),
    photographer: getText(tags['By-line']),
    copyright: getText(tags['Copyright Notice']),
    credit: getText(tags.Credit),
    sourceText: getText(tags.Source),
  };
}
