/** Search and filters computed from the records alone, with no index. */

import {listProjects} from '@/services/archive/projects';
import {findRecords} from '@/services/database/recordRows';
import {listEnabledFields} from '@/services/database/settingsRecord';
import {getTagLabel, listFilingLabels} from '@/services/records/filing';
import {isActiveRecord} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';
import {foldText} from '@/utils/foldText';

const splitWords = text => foldText(text).match(/\w+/g) ?? [];

function listItemWords(item, projects) {
  const texts = [
    ...listFilingLabels(item),
    ...item.tags.map(getTagLabel),
    projects.find(project => item.projectIds.includes(project.id))?.name,
    item.title,
    item.author,
    item.year,
    item.placeName,
    item.note,
    item.recognisedText,
  ];
  return splitWords(texts.join(' '));
}

/** Returns a function from a query of Latin words to the matching items. */
export async function loadReferenceModel({db}) {
  const enabledFields = await listEnabledFields(db);
  const projects = await listProjects(db);
  const items = (await findRecords(db, 'item')).filter(isActiveRecord);

  return ({text = '', minRating = 0}) =>
    items.filter(item => {
      const words = listItemWords(
        hideDisabledFields(item, enabledFields),
        projects,
      );
      return (
        item.rating >= minRating &&
        splitWords(text).every(prefix =>
          words.some(word => word.startsWith(prefix)),
        )
      );
    });
}
