import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import RatingStars from '@/components/common/RatingStars';
import Sheet from '@/components/common/Sheet';
import {FIELD_LABELS} from '@/constants/fields';
import type {BulkFormProps} from '@/hooks/bulkEdit/useBulkActions';
import {useDistinctValues} from '@/hooks/bulkEdit/useDistinctValues';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {getCoverage} from '@/services/editing/selectionSummary';
import {formatCount} from '@/utils/format';

export default function BulkRatingSheet({
  itemIds,
  onApply,
  onClose,
}: BulkFormProps) {
  const {isFieldEnabled} = useEnabledFields();
  const ratings = useDistinctValues(itemIds, 'rating');
  const sharedRating = ratings.length === 1 ? ratings[0] : undefined;
  const favouriteCoverage = getCoverage(
    useDistinctValues(itemIds, 'favourite'),
    true,
  );

  return (
    <Sheet
      title={`Rate ${formatCount(itemIds.length, 'reference')}`}
      closeLabel="Cancel"
      onClose={onClose}
    >
      {isFieldEnabled('rating') && (
        <RatingStars
          rating={sharedRating ?? 0}
          // The stars report 0 for the rating that they show. Only No rating clears.
          onChange={rating => onApply({rating: rating || sharedRating})}
        />
      )}
      <ChipGroup>
        {isFieldEnabled('rating') && (
          <Chip
            label="No rating"
            selected={getCoverage(ratings, 0)}
            onPress={() => onApply({rating: 0})}
          />
        )}
        {isFieldEnabled('favourite') && (
          <Chip
            label={FIELD_LABELS.favourite}
            icon="heart-outline"
            selected={favouriteCoverage}
            onPress={() => onApply({favourite: favouriteCoverage !== true})}
          />
        )}
      </ChipGroup>
    </Sheet>
  );
}
