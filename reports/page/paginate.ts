import { markup, type Html } from '@/reports/html';
import type { Box } from './text';

/** A piece that a page never splits. */
export interface Strip extends Box {
  staysWithNext?: boolean;
  staysWithLast?: boolean;
}

/** Strips that may run over several pages, with a frame (a title, a table's head) that each page repeats. */
export interface Flow {
  strips: Strip[];
  frameHeight: number;
  frame: (inside: Html[], continued: boolean) => Html;
}

interface Placed {
  flow: Flow;
  strip: Strip;
}

function chainsOf(flows: Flow[]): Placed[][] {
  const chains: Placed[][] = [];
  let joined = false;
  for (const flow of flows) {
    for (const strip of flow.strips) {
      if (chains.length === 0 || !(joined || strip.staysWithLast)) chains.push([]);
      chains[chains.length - 1].push({ flow, strip });
      joined = Boolean(strip.staysWithNext);
    }
  }
  return chains;
}

const heightAfter = (open: Flow | undefined, chain: Placed[]): number =>
  chain.reduce((sum, { flow, strip }, at) => {
    const framed = flow === (at ? chain[at - 1].flow : open);
    return sum + strip.height + (framed ? 0 : flow.frameHeight);
  }, 0);

function pageBody(page: Placed[]): Html {
  const flows = [...new Set(page.map(({ flow }) => flow))];
  return markup`${flows.map((flow) => {
    const strips = page.filter((placed) => placed.flow === flow).map(({ strip }) => strip);
    return flow.frame(
      strips.map(({ html }) => html),
      strips[0] !== flow.strips[0],
    );
  })}`;
}

/** Fills pages in order and gives each one's body. WebKit repeats no table head and numbers no page, so this must. */
export function paginate(flows: Flow[], firstRoom: number, laterRoom: number): Html[] {
  const pages: Placed[][] = [[]];
  let left = firstRoom;
  for (const chain of chainsOf(flows)) {
    const page = pages[pages.length - 1];
    const needed = heightAfter(page.at(-1)?.flow, chain);
    if (needed <= left || (page.length === 0 && needed > laterRoom)) {
      page.push(...chain);
      left -= needed;
    } else {
      pages.push(chain);
      left = laterRoom - heightAfter(undefined, chain);
    }
  }
  return pages.map(pageBody);
}
