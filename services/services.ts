import type {Archive} from './archive/archive';
import {openArchive} from './archive/openArchive';
import type {Device} from './capabilities/device';

/** A service lists the capabilities it uses: `Services<'images'>`. */
export type Services<Capability extends keyof Device = keyof Device> = {
  archive: Archive;
  device: Pick<Device, Capability>;
};

export type ServicesLoader = () => Promise<Services>;

/** Opens the archive once for all callers. A failed attempt can be retried. */
export function createServicesLoader(device: Device): ServicesLoader {
  let services: Promise<Services> | null = null;
  return () => {
    services ??= openArchive(device).then(
      archive => ({archive, device}),
      (error: unknown) => {
        services = null;
        throw error;
      },
    );
    return services;
  };
}
