import sharp from 'sharp';

import {toPath} from '../../support/nodeFiles';
import {limitEdge} from '../../support/nodeImages';
import {createImageRef, toBitmap} from '../packages/expo-image-manipulator';

export default {
  decode: jest.fn(async (uri: string, maxEdge: number | null) => {
    const image = sharp(toPath(uri))
      .autoOrient()
      .flatten({background: 'white'});
    return createImageRef(await toBitmap(limitEdge(image, maxEdge)));
  }),
};
