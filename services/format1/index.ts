// All that knows of format 1. It is loaded only when a store or a backup of that format is met.
export { upgradeFile } from './file';
export { upgradeStore } from './store';
