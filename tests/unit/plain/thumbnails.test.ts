import { expect, it } from '@jest/globals';
import stored from '@/assets/thumbnails.json';
import { drawThumbnails } from '@/scripts/thumbnails/draw';

it('has the picture of each drawing as it is today; if not, run "npm run thumbnails"', () => {
  expect(Object.keys(stored)).toContain('slab');
  expect(stored).toEqual(drawThumbnails());
});
