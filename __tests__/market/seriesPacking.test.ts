import fc from 'fast-check';

import {packSeries, unpackSeries} from '../../src/api/seriesPacking';

it('restores any series exactly after a JSON round trip', () => {
  const candles = fc.array(
    fc.record({
      t: fc.integer({min: -1e11, max: 4e12}),
      c: fc.double({min: 0.001, max: 1e9, noNaN: true}),
    }),
  );

  fc.assert(
    fc.property(candles, series => {
      const stored = JSON.stringify(packSeries(series));

      expect(unpackSeries(JSON.parse(stored))).toEqual(series);
    }),
    {seed: 1},
  );
});
