// A beam's and a column's readings, as their rules and their drawings both take them.
import { countOf, thickest } from '@/functions/members/bars';
import type { Beam, Cage } from '@/functions/members/beam';
import { faceRow, shareFaces } from '@/functions/members/column';
import type { BarRow, Faces } from '@/functions/rebar/spacing';
import { countedOf, spacedOf } from './drawn';
import type { Drawn } from './types';

export const beamOf = ({ spans, supports, values }: Drawn): Beam => ({ spans, supports, cover: values.cover ?? 0 });

export const cageOf = (drawn: Drawn): Cage => ({
  width: drawn.sizes.width,
  depth: drawn.sizes.depth,
  cover: drawn.values.cover ?? 0,
  link: thickest(spacedOf(drawn, 'stirrups')),
  bottom: countedOf(drawn, 'bottom'),
  extraBottom: countedOf(drawn, 'extraBottom'),
  second: countedOf(drawn, 'second'),
  top: countedOf(drawn, 'top'),
  extraTop: countedOf(drawn, 'extraTop'),
  side: countedOf(drawn, 'side'),
});

export const holdsDiamond = (faces: Faces): boolean => faces.every((count) => count % 2 === 1);

export const holdsInnerTie = (faces: Faces): boolean => Math.max(...faces) >= 4;

/** A cross tie over the width holds a bar in each of the faces along the depth, and the other way about. */
const holdsCrossTies = ([across, down]: Faces, { values }: Drawn): boolean =>
  down - 2 >= (values.crossTies ?? 0) && across - 2 >= (values.deepTies ?? 0);

/** How a rectangular column's bars stand on its faces. Undefined where it has none. */
export function facesOf(drawn: Drawn): { row: BarRow; faces: Faces } | undefined {
  const { sizes, values, texts } = drawn;
  const groups = countedOf(drawn, 'main');
  if (!countOf(groups)) return undefined;
  const row = faceRow(groups, sizes.width, values.cover ?? 0, thickest(spacedOf(drawn, 'ties')));
  const suit = (faces: Faces): boolean =>
    texts.innerTie === 'diamond'
      ? holdsDiamond(faces)
      : holdsCrossTies(faces, drawn) && (texts.innerTie !== 'closed' || holdsInnerTie(faces));
  return { row, faces: shareFaces(row, sizes.depth, suit) };
}
