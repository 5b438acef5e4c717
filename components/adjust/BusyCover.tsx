import {ActivityIndicator, View} from 'react-native';

import AppText from '@/components/common/AppText';

type Props = {label: string};

/** Covers its parent and takes its touches. */
export default function BusyCover({label}: Props) {
  return (
    <View className="absolute inset-0 items-center justify-center gap-3 bg-black/70">
      <ActivityIndicator aria-label={label} color="white" />
      <AppText tone="white">{label}</AppText>
    </View>
  );
}
