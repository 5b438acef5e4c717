import {
  photoCameraContract,
  rendererContract,
  sensorContract,
  videoCameraContract,
} from '@/__tests__/contracts/capture';

import {getButton, setDevControl} from './support/app';
import {openCamera} from './support/camera';
import {getBrowserDevice} from './support/standIns';
import {expect, test} from './support/test';

const CONTRACT = {
  ...photoCameraContract,
  ...videoCameraContract,
  ...rendererContract,
  ...sensorContract,
};

function createCameraProxy(page) {
  const callCamera = (name, args) =>
    page.evaluate(call => window.spoliaCamera[call.name](...call.args), {
      name,
      args,
    });
  return new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...args) =>
          callCamera(name, args),
    },
  );
}

async function readFirstValue(sensor) {
  const {location, watchGravity} = window.spolia.device;
  const subscribe =
    sensor === 'gravity' ? watchGravity : location.watchPosition;
  const values = [];
  const unsubscribe = await subscribe(value => values.push(value));
  unsubscribe();
  return values[0];
}

test('the capture stand-ins meet their contracts', async ({page}) => {
  await openCamera(page);
  await expect(getButton(page, 'Shutter')).toBeEnabled();
  const subject = {
    ...(await getBrowserDevice(page)),
    camera: createCameraProxy(page),
    readFirstFix: () => page.evaluate(readFirstValue, 'position'),
    readFirstGravity: () => page.evaluate(readFirstValue, 'gravity'),
    setLocationPermission: status =>
      setDevControl(page, 'Location permission', status),
  };
  for (const [name, runTest] of Object.entries(CONTRACT)) {
    await test.step(name, () => runTest(subject));
  }
});
