import {useVideoPlayer, VideoView} from 'expo-video';
import {useEffect} from 'react';

import type {VideoPlayerProps} from '@/services/capabilities/capture';

const FILL_PARENT = {width: '100%', height: '100%'} as const;

export default function VideoPlayer({uri, isActive}: VideoPlayerProps) {
  const player = useVideoPlayer({uri});

  useEffect(() => {
    if (!isActive) player.pause();
  }, [player, isActive]);

  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      // Android's default surface does not follow a pager's scrolling.
      surfaceType="textureView"
      style={FILL_PARENT}
    />
  );
}
