import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';
import {openCollection} from '@/hooks/browse/openCollection';
import {MAX_PREVIEW_COUNT, type TreeRow} from '@/services/browse/referenceTree';
import type {ItemQuery} from '@/services/search/itemQuery';
import {useTreeStore} from '@/store/treeStore';
import {formatCount, formatNumber} from '@/utils/format';

import NodePreviews from './NodePreviews';

const INDENT = 22;

/** By window width over font scale, so that the label always has room. */
const PREVIEW_LIMITS = [
  {minWidth: 1000, maxCount: MAX_PREVIEW_COUNT},
  {minWidth: 700, maxCount: 4},
  {minWidth: 360, maxCount: 3},
  {minWidth: 280, maxCount: 1},
];

type Props = {row: TreeRow; query: ItemQuery};

function ReferenceRow({row, query}: Props) {
  const {id, label, isExpandable, isExpanded, itemCount} = row;
  const toggleNode = useTreeStore(state => state.toggleNode);
  const isHighlighted = useTreeStore(state => state.highlightedId === id);
  const {width, fontScale} = useWindowDimensions();
  const limit = PREVIEW_LIMITS.find(
    ({minWidth}) => width / fontScale >= minWidth,
  );
  const previewCount = isExpanded
    ? 0
    : Math.min(itemCount, limit?.maxCount ?? 0);

  function openNode() {
    if (row.kind === 'field') toggleNode(id);
    else openCollection(row.title, row.scope);
  }

  return (
    <View className={isHighlighted ? 'bg-stone' : 'bg-sheet'}>
      <View className="flex-row pl-1" style={{marginLeft: row.depth * INDENT}}>
        <View className="w-11">
          {isExpandable && (
            <Pressable
              role="button"
              aria-label={`${isExpanded ? 'Collapse' : 'Expand'} ${label}`}
              onPress={() => toggleNode(id)}
              className="flex-1 items-center justify-center active:opacity-60"
            >
              <Icon
                name={isExpanded ? 'chevron-down' : 'chevron-forward'}
                size={17}
                tone="soft"
              />
            </Pressable>
          )}
        </View>
        <Pressable
          role="button"
          aria-label={label}
          accessibilityHint={formatCount(itemCount, 'reference')}
          disabled={itemCount === 0}
          onPress={openNode}
          className="min-h-[51px] flex-1 flex-row items-center gap-2 py-2 pr-5 active:opacity-60"
        >
          <AppText
            variant={row.depth === 0 ? 'strong' : 'body'}
            tone={row.kind === 'partial' || itemCount === 0 ? 'soft' : 'ink'}
            numberOfLines={2}
            className="flex-1"
          >
            {label}
          </AppText>
          {previewCount > 0 && (
            <NodePreviews row={row} query={query} previewCount={previewCount} />
          )}
          <AppText
            variant="mono"
            tone="soft"
            className="min-w-[45px] text-right"
          >
            {formatNumber(itemCount)}
          </AppText>
        </Pressable>
      </View>
      <View className="mx-5 h-px bg-rule" />
    </View>
  );
}

export default memo(ReferenceRow);
