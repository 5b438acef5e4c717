import {Image} from 'expo-image';
import {View} from 'react-native';

type Props = {
  assetId: string | undefined;
  /** Sets the size. */
  className: string;
};

export default function AssetImage({assetId, className}: Props) {
  return (
    <View className={`overflow-hidden bg-stone ${className}`}>
      <Image
        accessibilityLabel=""
        source={assetId}
        recyclingKey={assetId}
        // Photos that are not imported must leave no copy on disk.
        cachePolicy="memory"
        style={{flex: 1}}
      />
    </View>
  );
}
