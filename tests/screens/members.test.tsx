import { describe, expect, it } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { keepDraft } from '@/stores/drafts';
import { control, field, fill, launch, press, restart, screen, settle, total } from '@/tests/support/app';

// 3 × 4.366 m of 16 mm, 2 × 4.262 m of 12 mm and 28 × 1.32 m of 8 mm weigh 42.86 kg.
const BEAM = { Length: '4', Width: '230 mm', Depth: '450 mm' };

const straightBars = (count, A) => ({
  kind: 'schedule',
  entries: {},
  marks: Array.from({ length: count }, (_, at) => ({
    id: `id${at}`,
    entries: { mark: { text: `S${at + 1}` }, size: { text: '16 mm' }, A: { text: A }, each: { text: '10' } },
  })),
});

async function openBeam() {
  await press('From a member');
  await settle();
  await press('Beam');
  await fill(BEAM);
}

async function reinforce() {
  await press('Add reinforcement');
  await settle();
}

describe('a member template', () => {
  it('refuses bars that do not fit, and then makes marks that can be edited', async () => {
    await launch('/calculator/schedule');
    await openBeam();
    await fill({ 'Bottom bars': '5' });
    expect(total()).toHaveTextContent(/do not fit.*room for 4 bars/);
    expect(control('Add to schedule')).toBeDisabled();

    await fill({ 'Bottom bars': '3', Members: '2', Name: 'B1' });
    expect(total()).toHaveTextContent(/3 marks.*85\.7 kg/);
    await press('Add to schedule');
    expect(total()).toHaveTextContent(/85\.7 kg/);

    await press('Mark 03');
    expect([field('Member'), field('A (width)'), field('Bars in each')].map(({ props }) => props.value)).toEqual([
      'B1',
      '180',
      '28',
    ]);
  });

  it('keeps what was typed across a restart', async () => {
    await launch('/calculator/schedule');
    await openBeam();
    await press('Back');
    await restart('/calculator/schedule');
    await press('From a member');
    await settle();
    expect(total()).toHaveTextContent(/42\.9 kg/);
  });

  it('is refused where it would pass 2,000 marks, and loses nothing', async () => {
    keepDraft('schedule', straightBars(1998, '1000'));
    await launch('/calculator/schedule');
    await openBeam();
    await press('Add to schedule');
    expect(screen.getByText(/at most 2,000 marks/)).toBeOnTheScreen();
    expect(total()).toHaveTextContent(/42\.9 kg/);
  });
});

describe('Add reinforcement', () => {
  it('fills in the template, adds to the unfinished schedule and returns to the pour', async () => {
    keepDraft('schedule', straightBars(1, '1000'));
    await launch('/calculator/beam');
    await fill(BEAM);
    await press('Duplicate');
    await fill({ Count: '2', Name: 'B1' });
    await reinforce();
    expect([field('Width'), field('Members'), field('Name')].map(({ props }) => props.value)).toEqual([
      '230 mm',
      '2',
      'B1',
    ]);
    await press('Add to schedule');
    await settle();
    // 3 × 4 × 0.23 × 0.45
    expect(total()).toHaveTextContent(/1\.242/);

    await reinforce();
    expect(screen.getByText(/already has bars for B1/)).toBeOnTheScreen();
    await restart('/calculator/schedule');
    // 85.7 and the 10 m of 16 mm that was there.
    expect(total()).toHaveTextContent(/101\.5 kg/);
  });

  it.each([
    ['Replace them', /42\.9 kg/],
    ['Add to them', /128\.6 kg/],
  ])('a second time, %s is a choice', async (choice, weight) => {
    await launch('/calculator/beam');
    await fill({ ...BEAM, Count: '2' });
    await reinforce();
    expect(screen.getByText(/25.mm cover/)).toBeOnTheScreen();
    await press('Add to schedule');
    await settle();
    await fill({ Count: '1' });
    await reinforce();
    expect(screen.queryByLabelText('Add to schedule')).toBeNull();
    await press(choice);
    await restart('/calculator/schedule');
    expect(total()).toHaveTextContent(weight);
  });

  it('reaches a schedule that is open underneath', async () => {
    keepDraft('schedule', straightBars(1, '1000'));
    await launch('/calculator/schedule');
    await act(async () => router.push('/calculator/beam'));
    await settle();
    await fill(BEAM);
    await reinforce();
    await press('Add to schedule');
    await press('Back');
    await settle();
    expect(total()).toHaveTextContent(/58\.7 kg/);
  });

  it('is not offered for a stair', async () => {
    await launch('/calculator/stair');
    expect(field('Rise')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add reinforcement')).toBeNull();
  });
});

it('one tap laps a bar longer than stock, and the lap is in the weight', async () => {
  keepDraft('schedule', straightBars(1, '15 m'));
  await launch('/calculator/schedule');
  expect(total()).toHaveTextContent(/237 kg/);
  await press('Split with laps');
  // 10 × 15.64 m × 1.58
  expect(total()).toHaveTextContent(/247\.1 kg/);
  expect(screen.getByText(/Piece 2 of 2, lap 640 mm/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Split with laps')).toBeNull();
});

it('a new mark has the count of members of the member that it names', async () => {
  await launch('/calculator/schedule');
  await openBeam();
  await fill({ Members: '6', Name: 'B1' });
  await press('Add to schedule');
  await press('Add mark');
  for (const [Member, count] of [
    ['Lintel', '1'],
    ['B1', '6'],
  ]) {
    await fill({ Member });
    expect(field('Members')).toHaveDisplayValue(count);
  }
  await fill({ Members: '3', Member: 'Lintel' });
  expect(field('Members')).toHaveDisplayValue('3');
});

it('says before billing that a bar longer than stock has no laps yet', async () => {
  keepDraft('schedule', straightBars(1, '15 m'));
  await launch('/calculator/schedule');
  await press('Add to BOQ');
  await settle();
  expect(screen.getByText(/Mark S1 is longer than stock, so its laps are not in/)).toBeOnTheScreen();
});
