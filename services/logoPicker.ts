import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { PNG_URL } from './logo';

const LONGEST_SIDE = 600;

export type LogoChoice = { outcome: 'picked'; dataUrl: string } | { outcome: 'denied' | 'cancelled' };

/** The library gives photos at full size, some as HEIC, which a report cannot show. */
async function smallPng(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, so the image itself is asked.
  const whole = await context.renderAsync();
  const scale = Math.min(1, LONGEST_SIDE / Math.max(whole.width, whole.height));
  const [width, height] = [whole.width, whole.height].map((side) => Math.max(1, Math.round(side * scale)));
  const small = await context.resize({ width, height }).renderAsync();
  const { base64 } = await small.saveAsync({ format: SaveFormat.PNG, base64: true });
  for (const held of [context, whole, small]) held.release();
  if (!base64) throw new Error('The picture is empty');
  return PNG_URL + base64;
}

/** Throws if the chosen file is not a picture. */
export async function pickLogo(): Promise<LogoChoice> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return { outcome: 'denied' };
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
  return assets?.[0] ? { outcome: 'picked', dataUrl: await smallPng(assets[0].uri) } : { outcome: 'cancelled' };
}
