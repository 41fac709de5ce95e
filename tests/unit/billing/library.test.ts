import { describe, expect, it } from '@jest/globals';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { Disk } from '@/tests/unit/storage/disk';
import { launch, must } from '@/tests/unit/storage/phone';
import { material } from './goods';

const pricesOf = (app) => app.useMaterials.getState().materials.map(({ name, unitPrice }) => `${name} ${unitPrice}`);

describe('saving many materials', () => {
  it('is taken back by one undo, apart from a material that was edited since', async () => {
    const app = await launch(new Disk('ios'));
    const [rebar, nails, wire] = ['Rebar', 'Nails', 'Tie wire'].map((name) => material(name, 'kg', 1));
    must(await app.saveMaterial(rebar));
    const cement = { ...BUILT_IN_MATERIALS[0], unitPrice: 9, currency: '$' };
    const undo = must(await app.saveMaterials([cement, { ...rebar, unitPrice: 2 }, nails, wire]));
    must(await app.saveMaterial({ ...wire, unitPrice: 3 }));
    expect(pricesOf(app)).toEqual(['Cement 9', 'Gravel 0', 'Nails 1', 'Rebar 2', 'Sand 0', 'Tie wire 3']);
    must(await undo());
    for (const each of [app, await launch(app.disk)])
      expect(pricesOf(each)).toEqual(['Cement 0', 'Gravel 0', 'Rebar 1', 'Sand 0', 'Tie wire 3']);
  });
});
