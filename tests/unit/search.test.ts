import { expect, it } from '@jest/globals';
import { search } from '@/functions/search';

const NAMES = ['12 mm rebar', '16 mm rebar', 'Cement bag'];

it.each([
  ['', NAMES],
  ['rebar 12', ['12 mm rebar']],
  [' REBARS, mm ', ['12 mm rebar', '16 mm rebar']],
  ['cement 12', []],
])('"%s" finds %j', (query, found) => expect(search(NAMES, query, String)).toEqual(found));
