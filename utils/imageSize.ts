type Size = {width: number; height: number};

/** Scales `size` down, never up, so that its longer edge fits `maxEdge`. */
export function limitSize({width, height}: Size, maxEdge = Infinity): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
