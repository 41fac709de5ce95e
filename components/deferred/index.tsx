// A phone has every screen in its one bundle, and loads each when it is first drawn.
export * from './screens';
