import fc from 'fast-check';

import {
  encodeHoldingsCsv,
  encodeSalesCsv,
} from '../../src/domain/transfer/csvExport';
import {
  addImportedHoldings,
  planImport,
} from '../../src/domain/transfer/importPlan';
import {MAX_HOLDINGS} from '../../src/domain/transfer/limits';
import {parseTable} from '../../src/domain/transfer/spreadsheet/table';
import {UNIT_TYPES, UNITS} from '../../src/domain/units';
import {createPortfolio, NO_RATES, sellLots} from '../portfolio/builders';
import {
  buildHolding,
  catchImportError,
  importCsv,
  PORTFOLIO,
  readCsv,
  readHoldings,
} from './support';

describe('holdings export', () => {
  it('writes a note that looks like a formula as text', () => {
    expect(encodeHoldingsCsv([buildHolding({note: '=1+1'})])).toContain(
      ',"\'=1+1"',
    );
  });

  it.each([
    '=1+1',
    '+49 30 1234',
    '- clasp\n- chain',
    "'=kept",
    "'90s ring",
    '-',
    'a, "b"; c',
  ])('returns the note %j unchanged after an import', note => {
    const text = encodeHoldingsCsv([buildHolding({note})]);

    expect(readHoldings([text])).toMatchObject([{note}]);
  });

  it('imports again with the same values and no question', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...UNIT_TYPES),
        fc.integer({min: 1, max: 1e9}),
        fc.constantFrom(1, 1e3, 1e8),
        fc.integer({min: 0, max: 1e9}),
        (unitType, count, divisor, total) => {
          const expected = {
            unitType,
            quantity: count / divisor,
            karat: UNITS[unitType].fixedKarat ?? 18,
            pricePerUnit: total / count,
          };

          const text = encodeHoldingsCsv([buildHolding(expected)]);

          expect(readHoldings([text])).toMatchObject([expected]);
        },
      ),
    );
  });
});

describe('sales export', () => {
  it('writes a loss as a number', () => {
    expect(encodeSalesCsv(PORTFOLIO, NO_RATES).split('\r\n')[1]).toBe(
      '2022-10-20,troy oz,0.5,1700,USD,850,0,900,-50',
    );
  });

  it('rounds half a cent as the screens do', () => {
    const portfolio = sellLots(createPortfolio({}), {pricePerUnit: 2049.995});

    expect(encodeSalesCsv(portfolio, NO_RATES)).toContain(',USD,2050,');
  });

  it('converts the cost at the rate of the purchase date', () => {
    const sales = [{...PORTFOLIO.sales[0], currency: 'EUR' as const}];
    const history = {EUR: [{t: Date.parse('2020-03-15'), c: 0.8}]};

    const text = encodeSalesCsv(
      {...PORTFOLIO, sales},
      {latest: undefined, history},
    );

    expect(text).toMatch(/,EUR,850,0,720,130$/);
  });

  it('is refused as an import, by name', () => {
    const text = encodeSalesCsv(PORTFOLIO, NO_RATES);

    expect(catchImportError(() => parseTable(text)).code).toBe('salesFile');
  });
});

describe('importing the holdings export', () => {
  const text = encodeHoldingsCsv(PORTFOLIO.holdings);

  it('adds only what remains of a partly sold holding', () => {
    const {plan} = importCsv(text);

    expect(plan).toMatchObject({
      holdings: [{quantity: 1.5}, {quantity: 31.103}],
      partlySoldCount: 1,
    });
  });

  it('leaves out a fully sold holding', () => {
    const {plan} = importCsv(
      encodeHoldingsCsv([buildHolding({remainingQty: 0})]),
    );

    expect(plan).toMatchObject({holdings: [], soldCount: 1});
  });

  it('adds nothing to the portfolio that it came from', () => {
    expect(importCsv(text, PORTFOLIO).plan).toMatchObject({
      holdings: [],
      duplicateCount: 2,
    });
  });

  it('does not restore gold that was sold after the export', () => {
    const earlierText = encodeHoldingsCsv([buildHolding()]);

    expect(importCsv(earlierText, PORTFOLIO).plan.holdings).toEqual([]);
  });

  it('adds nothing the second time', () => {
    const {portfolio} = importCsv(text);

    expect(importCsv(text, portfolio).plan.holdings).toEqual([]);
  });

  it('matches each existing holding to one row only', () => {
    const twoPurchases = encodeHoldingsCsv([buildHolding(), buildHolding()]);

    const {plan} = importCsv(twoPurchases, {
      holdings: [buildHolding()],
      sales: [],
    });

    expect(plan.holdings).toHaveLength(1);
  });

  it('adds duplicates on request', () => {
    const plan = planImport(
      readCsv([text]).rows ?? [],
      PORTFOLIO.holdings,
      true,
    );

    expect(plan.holdings).toHaveLength(2);
  });

  it('refuses to pass the holding limit', () => {
    const portfolio = {
      holdings: Array(MAX_HOLDINGS).fill(buildHolding()),
      sales: [],
    };

    const error = catchImportError(() =>
      addImportedHoldings(portfolio, [buildHolding()], 0, () => 'id'),
    );

    expect(error.code).toBe('tooManyHoldings');
  });
});
