import {useState} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Icon, {type IconName} from '@/components/common/Icon';
import {formatNumber} from '@/utils/format';

import type {OutcomeGroup} from './summaryText';

const INITIAL_NAME_COUNT = 3;
const NAMES_PER_PAGE = 50;

const STATUS_ICONS: Record<OutcomeGroup['status'], IconName> = {
  added: 'checkmark-circle-outline',
  restored: 'arrow-undo-circle-outline',
  updated: 'refresh-circle-outline',
  repaired: 'build-outline',
  skipped: 'remove-circle-outline',
  failed: 'alert-circle-outline',
};

type Props = {group: OutcomeGroup};

export default function OutcomeRow({group: {status, reason, names}}: Props) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_NAME_COUNT);
  const hiddenCount = names.length - visibleCount;
  const tone = status === 'failed' ? 'accent' : 'ink';

  return (
    <View className="flex-row gap-3 border-t border-rule pt-3">
      <Icon name={STATUS_ICONS[status]} tone={tone} />
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" tone={tone}>
          {`${formatNumber(names.length)} ${status}`}
        </AppText>
        {reason !== undefined && <AppText variant="note">{reason}</AppText>}
        {names.slice(0, visibleCount).map((name, index) => (
          <AppText
            key={index}
            variant="mono"
            tone="soft"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {name}
          </AppText>
        ))}
        {hiddenCount > 0 && (
          <Button
            label={`${formatNumber(hiddenCount)} more`}
            variant="link"
            onPress={() => setVisibleCount(visibleCount + NAMES_PER_PAGE)}
            className="-my-2 -ml-2 self-start"
          />
        )}
      </View>
    </View>
  );
}
