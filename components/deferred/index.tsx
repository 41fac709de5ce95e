// A phone has every screen in its one bundle, and loads each when it is first drawn.
export * from './screens';

/** Only a browser has anything to fetch. */
export const fetchScreensOnFirstTouch = (): void => undefined;
