/** Long enough to ride out a few blurred frames. */
export const OUT_OF_VIEW_MS = 1_200;

/** A camera reports a code on almost every frame. It counts again only once it has been out of view. */
export const createSightings = () => {
  const lastSeen = new Map<string, number>();

  return (code: string, nowMs: number): boolean => {
    // One label can read as UPC-A on one frame and as EAN-13, with a leading zero, on the next.
    const key = code.replace(/^0+/, '');
    const previous = lastSeen.get(key);
    lastSeen.set(key, nowMs);
    return previous === undefined || nowMs - previous > OUT_OF_VIEW_MS;
  };
};
