/** Like iOS: a player loads asynchronously and has no thumbnails before that. */

import {EventEmitter} from 'node:events';
import {readFile} from 'node:fs/promises';

import {createElement, useEffect, useMemo} from 'react';
import {View} from 'react-native';
import sharp from 'sharp';

import {toPath} from '../../support/nodeFiles';
import {createImageRef} from './expo-image-manipulator';

const FRAME = {width: 180, height: 320, channels: 3, background: 'grey'};

/** The players that have not been released. */
export const retainedPlayers = new Set<VideoPlayer>();

/** From a version 0 movie header. Throws for a file that is not a video. */
function readDurationSec(content: Buffer): number {
  const offset = content.indexOf('mvhd');
  if (offset < 0) throw new Error('This media format is not supported');
  return content.readUInt32BE(offset + 20) / content.readUInt32BE(offset + 16);
}

class VideoPlayer {
  status = 'loading';
  duration = 0;
  playing = false;
  events = new EventEmitter();

  async load(uri: string) {
    try {
      this.duration = readDurationSec(await readFile(toPath(uri)));
      this.status = 'readyToPlay';
      this.events.emit('statusChange', {status: this.status});
    } catch (error) {
      this.status = 'error';
      this.events.emit('statusChange', {status: this.status, error});
    }
  }

  addListener(eventName, listener) {
    this.events.on(eventName, listener);
    return {remove: () => this.events.off(eventName, listener)};
  }

  async generateThumbnailsAsync() {
    if (this.status !== 'readyToPlay') return [];
    const bitmap = await sharp({create: FRAME}).png().toBuffer();
    return [await createImageRef(bitmap)];
  }

  play = () => (this.playing = true);
  pause = () => (this.playing = false);
  release = () => retainedPlayers.delete(this);
}

export function createVideoPlayer({uri}) {
  const player = new VideoPlayer();
  retainedPlayers.add(player);
  player.load(uri);
  return player;
}

export function useVideoPlayer({uri}) {
  const player = useMemo(() => createVideoPlayer({uri}), [uri]);
  useEffect(() => () => void player.release(), [player]);
  return player;
}

export const VideoView = () => createElement(View);
