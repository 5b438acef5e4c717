export const motionListeners = new Set<(motion: object) => void>();

export const DeviceMotion = {
  setUpdateInterval: jest.fn(),
  addListener(listener) {
    motionListeners.add(listener);
    return {remove: () => motionListeners.delete(listener)};
  },
};

export function emitMotion(motion: object) {
  motionListeners.forEach(listener => listener({orientation: 0, ...motion}));
}

/** Like both platforms: gravity arrives summed with the hand's acceleration. */
export function emitGravity({x, y, z}) {
  emitMotion({
    acceleration: {x: 1, y: 2, z: 3},
    accelerationIncludingGravity: {x: x + 1, y: y + 2, z: z + 3},
  });
}
