// Renders assets/mark.svg to the icon, the adaptive icon, the favicon and the splash image. It needs Chromium.
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { colors } from '@/constants/theme';

const GROUND = `linear-gradient( ${colors.shade} -40%, ${colors.brand} 55%, ${colors.deep} 120%)`;

/** `scale` is the mark's share of the side. Android may crop an adaptive icon to its middle 61%. */
const IMAGES = [
  { name: 'icon', side: 1024, scale: 1, ground: GROUND, radius: 0 },
  { name: 'adaptive-icon', side: 1024, scale: 0.68, ground: 'none', radius: 0 },
  { name: 'splash', side: 768, scale: 0.85, ground: 'none', radius: 0 },
  { name: 'favicon', side: 96, scale: 1.1, ground: GROUND, radius: 20 },
];

async function main(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium' });
  for (const { name, side, scale, ground, radius } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    const tile = `height:100vh;overflow:hidden;background:${ground};border-radius:${radius}px`;
    await page.setContent(`<body style="margin:0"><div style="${tile}"><div style="scale:${scale}">${mark}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
