import type { Basis } from '@/types/basis';
import type { Calculation } from '@/types/calculation';
import type { JobState } from '@/types/job';

/** A page that lies over a job's views. */
export type JobPage =
  | { kind: 'newMember' }
  | { kind: 'member'; memberId: string }
  | { kind: 'bars'; memberId: string }
  /** `markId` is an own mark's id or a derived mark's key. Without one, it is a new mark. */
  | { kind: 'mark'; memberId?: string; markId?: string }
  | { kind: 'steelSettings' }
  | { kind: 'import' }
  | { kind: 'working' };

/** What each view and page of a job is given. */
export interface JobProps {
  job: JobState;
  /** The work's own, in the job's unit system. */
  basis: Basis;
  /** Every edit goes through this, which also numbers the marks that the edit makes. */
  update: (change: (job: JobState) => JobState) => void;
  /** Lays a page over the present one. */
  open: (page: JobPage) => void;
  /** Takes the top page away. */
  close: () => void;
  /** The calculation's title, and the project that it is saved in, for prints and orders. */
  heading: { title: string; project?: string; site?: string };
  saved?: Calculation;
}

const isMemberPage = (page?: JobPage): boolean => page?.kind === 'member' || page?.kind === 'newMember';

/** One member's page takes the place of another's, so that Back leads to the list however many were added. */
export const withPage = (pages: readonly JobPage[], page: JobPage): JobPage[] => [
  ...(isMemberPage(page) && isMemberPage(pages.at(-1)) ? pages.slice(0, -1) : pages),
  page,
];
