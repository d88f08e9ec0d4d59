/** A browser may refuse a wake lock, and goes on with a request without one. */
export const StayAwake = () => null;
