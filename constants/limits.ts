/** Every stated limit. Text limits are in characters. */
export const LIMITS = {
  dimensionM: 100_000,
  count: 10_000,
  pourMembers: 500,
  scheduleMarks: 2_000,
  boqLines: 2_000,
  quantity: 1e9,
  rate: 1e9,
  formulaLength: 500,
  formulaDepth: 50,
  typedText: 60,
  name: 80,
  description: 200,
  unit: 20,
  currency: 8,
  paragraph: 400,
  noteHtml: 200_000,
} as const;
