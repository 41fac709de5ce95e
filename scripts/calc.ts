// Reads one JSON job a line and answers each with the parsing and arithmetic that the screens use.
import { createInterface } from 'node:readline';
import { measureJobs } from './calc/measure';
import { concreteJobs } from './calc/concrete';
import { billJobs } from './calc/bill';
import { priceJobs } from './calc/price';
import { barJobs } from './calc/bar';
import { memberJobs } from './calc/member';
import { drawnJobs } from './calc/drawn';
import { cutJobs } from './calc/cut';
import { importJobs } from './calc/imports';
import { plainJobs } from './calc/plain';
import { expressionJobs } from './calc/expression';

const handlers = new Map(
  Object.entries({
    ...measureJobs,
    ...concreteJobs,
    ...billJobs,
    ...priceJobs,
    ...barJobs,
    ...memberJobs,
    ...drawnJobs,
    ...cutJobs,
    ...importJobs,
    ...plainJobs,
    ...expressionJobs,
  }),
);

function answer(line: string): object {
  try {
    const job = JSON.parse(line);
    const result = handlers.get(job.job)?.(job as never);
    if (!result) return { unknown: true };
    return result.ok ? result.value : { error: result.error };
  } catch (error) {
    return { error: `The job is malformed: ${String(error)}` };
  }
}

createInterface({ input: process.stdin }).on('line', (line) => {
  if (line.trim()) console.log(JSON.stringify(answer(line)));
});
