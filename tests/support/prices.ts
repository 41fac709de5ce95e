import { FORMAT_VERSION } from '@/types/stored';

/** Puts materials into the web build's storage, and starts it again. */
export async function stockLibrary(app, materials) {
  const stored = materials.map((data) => [
    `estimator:material:${data.id}`,
    JSON.stringify({ version: FORMAT_VERSION, data }),
  ]);
  await app.page.evaluate((pairs) => pairs.forEach(([key, text]) => localStorage.setItem(key, text)), stored);
  await app.open();
}
