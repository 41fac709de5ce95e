import { mapPausing, type Pausing } from '@/functions/steps';
import { markup, type Html } from '@/reports/html';
import type { Box } from './text';

/** A piece that stays on one page, unless it can be cut. */
export interface Strip extends Box {
  staysWithNext?: boolean;
  staysWithLast?: boolean;
  /** A start that is at most `room` high, and the rest. */
  cut?: (room: number) => [Strip, Strip] | undefined;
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

function cutChain(open: Flow | undefined, chain: Placed[], room: number): [Placed[], Placed[]] | undefined {
  for (let at = chain.length - 1; at >= 0; at--) {
    const { flow, strip } = chain[at];
    const parts = strip.cut?.(room - heightAfter(open, chain.slice(0, at + 1)) + strip.height);
    if (!parts) continue;
    return [
      [...chain.slice(0, at), { flow, strip: parts[0] }],
      [{ flow, strip: parts[1] }, ...chain.slice(at + 1)],
    ];
  }
  return undefined;
}

function pageBody(page: Placed[], carried: Flow | undefined): Html {
  const flows = [...new Set(page.map(({ flow }) => flow))];
  return markup`${flows.map((flow) =>
    flow.frame(
      page.filter((placed) => placed.flow === flow).map(({ strip }) => strip.html),
      flow === carried,
    ),
  )}`;
}

/** Fills pages in order and gives each one's body. WebKit repeats no table head and numbers no page, so this must. */
export function* paginate(flows: Flow[], firstRoom: number, laterRoom: number): Pausing<Html[]> {
  const pages: Placed[][] = [[]];
  const waiting = chainsOf(flows).reverse();
  let left = firstRoom;
  for (let chain = waiting.pop(); chain; chain = waiting.pop()) {
    const page = pages[pages.length - 1];
    const open = page.at(-1)?.flow;
    const needed = heightAfter(open, chain);
    const parts = needed > left ? cutChain(open, chain, left) : undefined;
    const fitsNowhere = page.length === 0 && needed > laterRoom && !cutChain(open, chain, laterRoom);
    if (needed <= left || fitsNowhere) {
      page.push(...chain);
      left -= needed;
      continue;
    }
    const [start, rest] = parts ?? [[], chain];
    page.push(...start);
    waiting.push(rest);
    pages.push([]);
    left = laterRoom;
    yield;
  }
  return yield* mapPausing(pages, (page, at) => pageBody(page, pages[at - 1]?.at(-1)?.flow));
}
