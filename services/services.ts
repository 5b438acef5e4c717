import type {Archive} from './archive/archive';
import {openArchive, type OpenProgress} from './archive/openArchive';
import type {Device} from './capabilities/device';

/** A service lists the capabilities it uses: `Services<'images'>`. */
export type Services<Capability extends keyof Device = keyof Device> = {
  archive: Archive;
  device: Pick<Device, Capability>;
};

export type ServicesLoader = (
  onProgress?: (progress: OpenProgress) => void,
) => Promise<Services>;

/** Opens the archive once for all callers. A failed attempt can be retried. */
export function createServicesLoader(device: Device): ServicesLoader {
  let services: Promise<Services> | null = null;
  return onProgress => {
    services ??= openArchive(device, () => Date.now(), onProgress).then(
      archive => ({archive, device}),
      (error: unknown) => {
        services = null;
        throw error;
      },
    );
    return services;
  };
}
