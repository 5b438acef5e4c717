import {Component} from 'react';

import {createTestPhoto} from '../../support/nodeImages';
import {getPermission, requestPermission, sandboxFiles} from '../phoneState';

export const Camera = {
  getCameraPermissionsAsync: () => getPermission('camera'),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  getMicrophonePermissionsAsync: () => getPermission('microphone'),
  requestMicrophonePermissionsAsync: () => requestPermission('microphone'),
};

export class CameraView extends Component<{onCameraReady: () => void}> {
  componentDidMount() {
    this.props.onCameraReady();
  }

  takePictureAsync = () => createTestPhoto(sandboxFiles.cacheUri);

  render() {
    return null;
  }
}
