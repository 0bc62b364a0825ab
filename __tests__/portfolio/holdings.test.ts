import {
  addHolding,
  editHolding,
  removeHolding,
} from '../../src/domain/portfolio/holdings';
import {removeSale} from '../../src/domain/portfolio/sales';
import {portfolioSchema} from '../../src/domain/portfolio/schema';
import {
  createHoldingFixture,
  SHOWCASE_PORTFOLIO,
} from '../../e2e/portfolioFixtures';
import {computeTotals, createPortfolio, sellLots} from './builders';

const partlySold = sellLots(createPortfolio({quantity: 0.3}), {quantity: 0.1});
const [holding] = partlySold.holdings;
const [sale] = partlySold.sales;

describe('a holding that a sale consumed', () => {
  it('takes a new note and quantity', () => {
    const input = {...holding, quantity: 0.4, note: 'Safe'};

    expect(editHolding(partlySold, 'h0', input).holdings).toMatchObject([
      {quantity: 0.4, remainingQty: 0.3, note: 'Safe'},
    ]);
  });

  it('refuses a quantity below the sold quantity', () => {
    const input = {...holding, quantity: 0.09};

    expect(() => editHolding(partlySold, 'h0', input)).toThrow(
      'below the sold',
    );
  });

  it.each([
    {unitType: 'oz'},
    {karat: 22},
    {pricePerUnit: 1},
    {currency: 'EUR'},
    {purchasedAt: '2020-01-01'},
    {isGift: true},
  ] as const)('refuses the change %j', change => {
    const input = {...holding, ...change};

    expect(() => editHolding(partlySold, 'h0', input)).toThrow('A sale locks');
  });

  it('cannot be deleted', () => {
    expect(() => removeHolding(partlySold, 'h0')).toThrow('has consumed');
  });

  it('can be deleted after its sale', () => {
    const restored = removeSale(partlySold, 's0');

    expect(removeHolding(restored, 'h0').holdings).toEqual([]);
  });
});

it('does not rewrite a sale for a backdated purchase', () => {
  const backdated = createHoldingFixture('old', {
    purchasedAt: '2001-01-01',
    pricePerUnit: 270,
  });

  const portfolio = addHolding(sellLots(createPortfolio({})), backdated);

  expect(computeTotals(portfolio).realizedGain).toBe(300);
});

describe('portfolioSchema', () => {
  function listIssuePaths(document: unknown): string[] {
    const issues = portfolioSchema.safeParse(document).error?.issues ?? [];
    return issues.map(issue => issue.path.join('.'));
  }

  it('accepts the showcase portfolio unchanged', () => {
    expect(portfolioSchema.parse(SHOWCASE_PORTFOLIO)).toEqual(
      SHOWCASE_PORTFOLIO,
    );
  });

  it('accepts a date in the future, so that a clock cannot invalidate a file', () => {
    expect(
      listIssuePaths(createPortfolio({purchasedAt: '2999-01-01'})),
    ).toEqual([]);
  });

  it('counts an emoji in a note as one character', () => {
    expect(listIssuePaths(createPortfolio({note: '🪙'.repeat(200)}))).toEqual(
      [],
    );
  });

  it.each([
    ['quantity', {quantity: 0}],
    ['quantity', {quantity: 1e9 + 1}],
    ['quantity', {quantity: 0.123456789}],
    ['karat', {karat: 8}],
    ['karat', {karat: 18.5}],
    ['karat', {unitType: 'sovereign', karat: 24}],
    ['pricePerUnit', {pricePerUnit: -1}],
    ['pricePerUnit', {pricePerUnit: Infinity}],
    ['purchasedAt', {purchasedAt: '1969-12-31'}],
    ['purchasedAt', {purchasedAt: '2025-02-29'}],
    ['note', {note: 'x'.repeat(201)}],
    ['remainingQty', {remainingQty: 0.5}],
    ['createdAt', {createdAt: 'yesterday'}],
  ] as const)('reports %s for the holding %j', (field, fields) => {
    expect(listIssuePaths(createPortfolio(fields))).toEqual([
      `holdings.0.${field}`,
    ]);
  });

  it('reports a duplicate id', () => {
    expect(listIssuePaths(createPortfolio({id: 'a'}, {id: 'a'}))).toEqual([
      'holdings.1.id',
    ]);
  });

  it.each([
    ['sales.0.quantity', {quantity: 0.2}],
    ['sales.0.lots.0.holdingId', {unitType: 'oz'}],
    ['sales.0.lots.0.holdingId', {soldAt: '2020-01-01'}],
    ['sales.0.lots.0.holdingId', {lots: [{holdingId: 'missing', qty: 0.1}]}],
    [
      'sales.0.lots.1.holdingId',
      {lots: [0.04, 0.06].map(qty => ({holdingId: 'h0', qty}))},
    ],
    [
      'holdings.0.remainingQty',
      {quantity: 0.2, lots: [{holdingId: 'h0', qty: 0.2}]},
    ],
  ])('reports %s for the sale %j', (path, fields) => {
    const document = {...partlySold, sales: [{...sale, ...fields}]};

    expect(listIssuePaths(document)).toContain(path);
  });
});
