import {HEADER, readErrors, readHoldings} from './support';

const ROW = '2020-03-15,10,oz,24,19,USD';

it.each([
  ['Sovereigns', 'sovereign', 22],
  ['Gold Half Sovereign', 'halfSovereign', 22],
  ['1 oz American Gold Eagle', 'americanEagle', 22],
  ['Britannia 1oz', 'britannia', 24],
  ['1 oz Gold Krugerrand Coin', 'krugerrand', 22],
  ['10 g Gold Bar', 'bar10g', 24],
])('takes the unit and the karat from the item %s', (item, unitType, karat) => {
  const lines = ['Date,Coin,Qty,Cost each', `2020-03-15,${item},2,£350`];

  expect(readHoldings(lines)).toMatchObject([
    {unitType, karat, quantity: 2, pricePerUnit: 350, note: item},
  ]);
});

it.each(['1/10 oz Krugerrand', '0.1 oz Britannia', '1 oz Sovereign', 'Gold'])(
  'does not guess a unit from the item %s',
  item => {
    const lines = ['Date,Item,Qty,Total', `2020-03-15,${item},2,£700`];

    expect(readErrors(lines)).toEqual([[2, 'Qty', 'noUnit']]);
  },
);

it.each([
  ['1', 'krugerrand'],
  ['0.1', 'krugerrand'],
  ['1.0909', 'oz'],
])('reads %s oz of a 22K Krugerrand in the unit %s', (weight, unitType) => {
  const lines = [
    'Date,Item,Weight (oz),Purity,Total',
    `2020-03-15,Krugerrand,${weight},91.67%,£700`,
  ];

  expect(readHoldings(lines)).toMatchObject([{unitType}]);
});

it('refuses an item of another metal', () => {
  expect(readErrors([`${HEADER},Item`, `${ROW},Silver Eagle`])).toEqual([
    [2, 'Item', 'otherMetal'],
  ]);
});

it.each([
  ['Item', 'Gold ring with platinum prongs'],
  ['Note', 'Traded for silver'],
])('accepts the %s %s', (header, text) => {
  expect(readErrors([`${HEADER},${header}`, `${ROW},${text}`])).toEqual([]);
});

it('reads a row whose Type is Gift as a gift', () => {
  const lines = [`${HEADER},Type`, '2020-03-15,1,oz,24,0,USD,Gift'];

  expect(readHoldings(lines)).toMatchObject([{isGift: true}]);
});

it('refuses an ounce coin whose Size is not one ounce', () => {
  const lines = [
    'Date,Item,Size,Qty,Total',
    '2020-03-15,Gold Eagle,1 oz,4,£6000',
    '2020-03-15,Gold Eagle,1/10 oz,4,£700',
  ];

  expect(readErrors(lines)).toEqual([[3, 'Size', 'coinSize']]);
});
