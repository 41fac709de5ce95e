/** Every tile, with what to type into it for a result. `keys` are pressed first. The first field is the one that the benchmark types in. */
export const TILES = {
  Slab: { typed: { Length: '4', Width: '3', Thickness: '0.15' }, result: /12 bags/ },
  Footing: { typed: { Length: '2', Width: '1.5 m', Depth: '0.4 m' }, result: /1\.20 m³/ },
  Column: { typed: { Height: '3', Width: '300 mm', Depth: '400 mm' }, result: /0\.36 m³/ },
  Beam: { typed: { Length: '5', Width: '200 mm', Depth: '400 mm' }, result: /0\.40 m³/ },
  Stair: { typed: { Steps: '10', Rise: '180', Tread: '240', Width: '1 m', Waist: '150' }, result: /0\.666 m³/ },
  'Circular slab': { typed: { Diameter: '2', Thickness: '0.1 m' }, result: /0\.314 m³/ },
  'Bar weight': { typed: { Length: '10' }, result: /8\.88 kg/ },
  'Lap, cover, spacing': { typed: { 'Member width': '300', Cover: '40', 'Number of bars': '3' }, result: /92 mm/ },
  'Bar schedule': {
    keys: ['Add mark'],
    typed: { A: '2000', 'Bars in each': '10' },
    after: ['Done'],
    result: /17\.8 kg|0\.018/,
  },
  'Feet-inches': { keys: ['5', 'ft', '×', '3', '='], typed: {}, result: /15' 0"/ },
  Shapes: { typed: { Length: '5', Width: '3' }, result: /15\.00 m²/ },
  'Room area': { typed: { Length: '5', Width: '4', Height: '3' }, result: /54\.00 m²/ },
  Plaster: { typed: { Length: '10', Height: '3' }, result: /2 bags/ },
  Paint: { typed: { Length: '5', Width: '4', Height: '3' }, result: /11 litres/ },
  Flooring: { typed: { Length: '3', Width: '3', 'Tile length': '600', 'Tile width': '600' }, result: /25 tiles/ },
  'Excavation & fill': { typed: { Length: '10', Width: '2', Depth: '1.5' }, result: /30\.00 m³/ },
  'Unit converter': { typed: { Value: '3' }, result: /9\.84252 ft/ },
  'Water tank': { typed: { Length: '3', Width: '2', Depth: '1.5' }, result: /9,000 L/ },
  Wall: { typed: { Length: '5', Height: '2' }, result: /500 bricks/ },
  'Staircase check': {
    typed: { Steps: '10', Rise: '180', Tread: '240', Width: '1 m', Waist: '150' },
    result: /0\.666 m³/,
  },
  'Pad or strip footing': { typed: { Length: '2', Width: '1.5 m', Depth: '0.4 m' }, result: /1\.20 m³/ },
  Gutter: { typed: { Length: '25' }, result: /spacing\s*3$/ },
  Tube: { typed: { Length: '2', 'Outside diameter': '1000', Bore: '800' }, result: /0\.565 m³/ },
  'House cost': { typed: { 'Area per floor': '100', 'Standard rate': '900' }, result: /\$90,000\.00/ },
};

export async function fillTile(app, title) {
  const { keys = [], typed } = TILES[title];
  await app.press(title);
  for (const key of keys) await app.press(key);
  await app.fill(typed);
}
