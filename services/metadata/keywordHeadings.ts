/** What people call the branches of a keyword list. All words are folded. */

import {foldText} from '@/utils/foldText';

/** Headings are often decorated to sort first: "[3 WHERE]", "~Places". */
function createHeadingTest(...lines: string[]) {
  const headings = new Set(lines.flatMap(line => line.split(' ')));
  return (label: string): boolean => {
    const words = foldText(label)
      .replace(' and ', ' ')
      .match(/\p{L}+/gu);
    return words?.every(word => headings.has(word)) ?? false;
  };
}

export const isPlaceHeading = createHeadingTest(
  'place places location locations where geo geography sites address addresses',
  'country countries region regions cities towns streets',
  'ort orte wo lieu lieux lugar lugares locais luogo luoghi plaats plaatsen',
  'locatie locaties steder platser paikat miejsca места 場所 地点 장소',
);

export const isTravelHeading = createHeadingTest(
  'travel travels trip trips holiday holidays reisen voyages viajes viagens viaggi',
);

export const isAuthorHeading = createHeadingTest(
  'architect architects author authors artist artists designer designers practices firms',
  'architekt architekten architecte architectes architecten architetto architetti',
  'arquitecto arquitectos arquiteto arquitetos arkitekt arkitekter arkkitehdit',
  'architekci архитекторы 建築家 建筑师 건축가',
);
