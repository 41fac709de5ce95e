// Stands in for async-storage's native modules, with the limits and the faults that their source shows.
const MB = 1024 * 1024;
const ROOM = { android: 1024 * MB, ios: Infinity, web: 5_000_000 };
const IOS_INLINE = 1024;

export const SYSTEMS = ['android', 'ios', 'web'] as const;

export class Disk {
  values = new Map<string, string>();
  files = new Map<string, string>();
  /** What the phone is set to. */
  locale: { decimalSeparator: string; regionCode?: string } = { decimalSeparator: '.' };
  /** Atomic steps taken so far. */
  steps = 0;
  /** `stop` kills the app before that step, `fail` refuses that step alone, and `full` refuses every write from it on. */
  fault?: { at: number; mode: 'stop' | 'fail' | 'full' };
  unreadable = (key: string) => false;
  reads: string[] = [];
  largest = 0;
  used = 0;
  room: number;

  constructor(public system: (typeof SYSTEMS)[number]) {
    this.room = ROOM[system];
  }

  copy() {
    const { values, files, used, locale } = this;
    return Object.assign(new Disk(this.system), { values: new Map(values), files: new Map(files), used, locale });
  }

  /** By the app's own key, without its prefix or padding. */
  text = (key: string) => this.values.get(`estimator:${key}`)?.trimEnd();
  plant = (key: string, value: string) => this.values.set(`estimator:${key}`, value);
  keys = () => [...this.values.keys()].map((key) => key.replace('estimator:', '')).sort();

  step(needsRoom: boolean) {
    const { at = Infinity, mode } = this.fault ?? {};
    const step = this.steps++;
    if (mode === 'fail' ? step === at : step >= at && (mode === 'stop' || needsRoom)) throw new Error(mode);
  }

  private size(key: string, value?: string) {
    if (value === undefined) return 0;
    return this.system === 'web' ? key.length + value.length : Buffer.byteLength(key + value);
  }

  private store(pairs: [string, string][]) {
    this.step(true);
    const growth = pairs.reduce(
      (sum, [key, value]) => sum + this.size(key, value) - this.size(key, this.values.get(key)),
      0,
    );
    if (this.used + growth > this.room) throw new Error('full');
    this.used += growth;
    for (const [key, value] of pairs) {
      this.largest = Math.max(this.largest, Buffer.byteLength(value));
      this.values.set(key, this.system === 'web' ? value : Buffer.from(value).toString());
    }
  }

  private drop(keys: string[]) {
    this.step(false);
    for (const key of keys) {
      this.used -= this.size(key, this.values.get(key));
      this.values.delete(key);
    }
  }

  /** The module as one run of the app sees it. */
  open() {
    const ios = this.system === 'ios';
    const cache = new Map<string, string>();
    const forgotten = new Set<string>();
    // Only Android changes several keys in one step.
    const inSteps = <T>(all: T[]) => (this.system === 'android' ? [all] : all.map((one) => [one]));

    const multiSet = async (pairs: [string, string][]) => {
      for (const step of inSteps(pairs)) {
        const [key, value] = step[0];
        if (ios && value.length <= IOS_INLINE && this.values.get(key)?.length > IOS_INLINE) this.drop([key]);
        if (ios) cache.set(key, value);
        this.store(step);
        forgotten.delete(key);
      }
    };
    return {
      getAllKeys: async () => [...this.values.keys()].filter((key) => !forgotten.has(key)),
      getItem: async (key: string) => {
        this.reads.push(key.replace('estimator:', ''));
        if (forgotten.has(key) || !this.values.has(key)) return null;
        const tooLarge = this.system === 'android' && this.size(key, this.values.get(key)) > 2 * MB;
        if (tooLarge || this.unreadable(key)) {
          if (ios) forgotten.add(key);
          throw new Error('read');
        }
        return cache.get(key) ?? this.values.get(key);
      },
      setItem: (key: string, value: string) => multiSet([[key, value]]),
      multiSet,
      multiRemove: async (keys: string[]) => {
        for (const step of inSteps(keys)) {
          this.drop(step);
          cache.delete(step[0]);
        }
      },
    };
  }
}
