/** Has the stricter behaviour of the two platforms wherever they differ. */

import {Component} from 'react';

import {createTestPhoto} from '../../support/nodeImages';
import {createTestClip} from '../../support/testClip';
import {getPermission, requestPermission, sandboxFiles} from '../phoneState';

export const Camera = {
  getCameraPermissionsAsync: () => getPermission('camera'),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  getMicrophonePermissionsAsync: () => getPermission('microphone'),
  requestMicrophonePermissionsAsync: () => requestPermission('microphone'),
};

export const mountedCameras = new Set<CameraView>();

export class CameraView extends Component {
  isCapturing = false;
  recording = null;

  componentDidMount() {
    mountedCameras.add(this);
    setTimeout(() => this.props.onCameraReady());
  }

  componentWillUnmount() {
    mountedCameras.delete(this);
    this.recording?.reject(new Error('Camera unmounted during recording'));
  }

  async takePictureAsync() {
    if (this.isCapturing) throw new Error('Camera is not ready yet');
    this.isCapturing = true;
    const photo = await createTestPhoto(sandboxFiles.cacheUri);
    this.isCapturing = false;
    if (!mountedCameras.has(this)) throw new Error('Camera unmounted');
    return {...photo, format: 'jpg'};
  }

  async recordAsync() {
    if (this.props.mode !== 'video') throw new Error('Output is not ready');
    const {granted} = await getPermission('microphone');
    if (!this.props.mute && !granted) throw new Error('Missing RECORD_AUDIO');
    if (this.recording) return new Promise(() => {});
    await new Promise(
      (resolve, reject) => (this.recording = {resolve, reject}),
    );
    this.recording = null;
    return {uri: await createTestClip(sandboxFiles)};
  }

  stopRecording() {
    this.recording?.resolve();
  }

  render() {
    return null;
  }
}
