// Draws the tiles' pictures ahead of time, so that the start need not run every calculator.
import { writeFileSync } from 'node:fs';
import { drawThumbnails } from './thumbnails/draw';

writeFileSync('assets/thumbnails.json', `${JSON.stringify(drawThumbnails())}\n`);
