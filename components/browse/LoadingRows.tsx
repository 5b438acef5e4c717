import {View} from 'react-native';

const ROW_OPACITIES = [1, 0.7, 0.4, 0.2];

/** Stands where a list will be, until its first result arrives. */
export default function LoadingRows() {
  return (
    <View className="flex-1 gap-2 overflow-hidden px-5 pt-4">
      {ROW_OPACITIES.map(opacity => (
        <View
          key={opacity}
          className="h-[52px] rounded-card bg-paper"
          style={{opacity}}
        />
      ))}
    </View>
  );
}
