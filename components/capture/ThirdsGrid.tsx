import {View} from 'react-native';

export default function ThirdsGrid() {
  return (
    <View className="flex-1">
      <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-white/40" />
      <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-white/40" />
    </View>
  );
}
