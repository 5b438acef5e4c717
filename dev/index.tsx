/** The dev entry: hands browser stand-ins to the app. */

import '@expo/metro-runtime';

import {registerRootComponent} from 'expo';

import Root from '@/Root';
import {createServicesLoader, type ServicesLoader} from '@/services/services';

import {runRequestedDamage} from './damage';
import DevPanel from './panel/DevPanel';
import {runRequestedReset} from './reset';
import {rasterizeSvg} from './sample/rasterizeSvg';
import {fillSampleArchive} from './sample/sampleArchive';
import {browserDevice} from './standIns';
import {startFileServiceWorker} from './standIns/storage/opfs';

const parameters = new URLSearchParams(location.search);
const openServices = createServicesLoader(browserDevice);

const loadServices: ServicesLoader = async options => {
  await Promise.all([startFileServiceWorker(), runRequestedReset()]);
  await runRequestedDamage();
  const services = await openServices(options);
  const itemCount = Number(parameters.get('sample'));
  if (itemCount > 0) {
    const seed = Number(parameters.get('seed') ?? 1);
    const pictureCount = Number(parameters.get('pictures')) || undefined;
    await fillSampleArchive(services, {
      itemCount,
      seed,
      pictureCount,
      rasterizeSvg,
    });
  }
  // Contract tests call the stand-ins through this global.
  Object.assign(window, {spolia: services});
  return services;
};

function DevRoot() {
  return (
    <>
      <Root loadServices={loadServices} />
      <DevPanel />
    </>
  );
}

registerRootComponent(DevRoot);
