import {View} from 'react-native';

import ThumbnailImage from './ThumbnailImage';

type Props = {
  thumbName: string | null;
  /** Sets the size and shape. */
  className: string;
};

export default function Thumbnail({thumbName, className}: Props) {
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-stone ${className}`}
    >
      <ThumbnailImage thumbName={thumbName} />
    </View>
  );
}
