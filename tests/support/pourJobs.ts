// Two whole jobs, as a user types them: a name, a shape, its sizes in the order of its fields, and what else is set.
type Typed = [name: string, shape: string, sizes: string[], more?: { count?: string; mix?: string; void?: true }];

export const GARAGE: Typed[] = [
  ['Floor', 'slab', [`24'-6"`, '22', '4']],
  ['Strip', 'footing', ['89', '12', '14']],
  ['Apron', 'slab', ['16', '4', '5']],
  ['Piers', 'roundColumn', ['12', `3' 6"`], { count: '2' }],
];

const LEAN = '1:4:8';

const storey = (level: string): Typed[] => [
  [`${level} columns`, 'column', ['230', '450', '2.875'], { count: '16' }],
  [`${level} long beams`, 'beam', ['3.4', '230', '325'], { count: '12' }],
  [`${level} cross beams`, 'beam', ['2.69', '230', '325'], { count: '12' }],
  [`${level} slab`, 'slab', ['12', '9', '125mm']],
  [`${level} stairwell`, 'slab', ['3.4', '2.1', '125mm'], { void: true }],
  [`${level} lintels`, 'beam', ['1.5', '230', '150'], { count: '14' }],
  [`${level} flights`, 'stair', ['166.67', '250', '1', '150', '9'], { count: '2' }],
  [`${level} landing`, 'landing', ['2.1', '1.1', '0.15']],
];

/** In 1:1.5:3 with 3% wastage, but for the lean concrete. */
export const HOUSE: Typed[] = [
  ['Blinding A', 'footing', ['1.7', '1.7', '0.1'], { count: '12', mix: LEAN }],
  ['Blinding B', 'footing', ['2', '2', '0.1'], { count: '4', mix: LEAN }],
  ['Pad A', 'slopedFooting', ['1.5', '1.5', '0.55', '0.33', '0.2', '0.25'], { count: '12' }],
  ['Pad B', 'slopedFooting', ['1.8', '1.8', '0.55', '0.33', '0.2', '0.3'], { count: '4' }],
  ['Stub columns', 'column', ['230', '450', '1.2'], { count: '16' }],
  ['Long plinth beams', 'beam', ['3.4', '230', '300'], { count: '12' }],
  ['Cross plinth beams', 'beam', ['2.69', '230', '300'], { count: '12' }],
  ['Floor bed', 'slab', ['11.54', '8.54', '0.1'], { mix: LEAN }],
  ...storey('Ground'),
  ...storey('Upper'),
];
