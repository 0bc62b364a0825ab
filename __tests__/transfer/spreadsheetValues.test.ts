import {holdingInputSchema} from '../../src/domain/portfolio/schema';
import {
  HEADER,
  listQuestionKinds,
  readCsv,
  readErrors,
  readHoldings,
} from './support';

function buildLines(
  ...rows: {date?: string; quantity?: string; price?: string}[]
) {
  return [
    'Date;Quantity;Unit;Karat;Unit price',
    ...rows.map(({date = '2020-03-15', quantity = '2', price = '€45'}) =>
      [date, quantity, 'g', '24', price].join(';'),
    ),
  ];
}

describe('numbers', () => {
  it.each([
    ['US$1,800.50', 1800.5, 'USD'],
    ['1.800,50 €', 1800.5, 'EUR'],
    ['1\u202f800,50\u00a0€', 1800.5, 'EUR'],
    ['CHF 1’800.–', 1800, 'CHF'],
    ['Rs. 1,00,000/-', 100000, 'INR'],
    ['£.50', 0.5, 'GBP'],
    ['１８００円', 1800, 'JPY'],
    ['1.805E+03 EUR', 1805, 'EUR'],
  ])('reads the price %s', (price, pricePerUnit, currency) => {
    expect(readHoldings(buildLines({price}))).toMatchObject([
      {pricePerUnit, currency},
    ]);
  });

  it.each(['-5', '(5)', '5-', '1,2,3', 'about 5', '#DIV/0!'])(
    'refuses the quantity %s',
    quantity => {
      expect(readErrors(buildLines({quantity}))).toEqual([
        [2, 'Quantity', 'number.invalid'],
      ]);
    },
  );

  it.each([
    ['€45.50', 1800],
    ['€45,50', 1.8],
  ])('decides 1,800 from a later %s', (price, expected) => {
    const [holding] = readHoldings(buildLines({price: '€1,800'}, {price}));

    expect(holding.pricePerUnit).toBe(expected);
  });

  it('asks about 1,800 when nothing in the file decides it', () => {
    expect(listQuestionKinds(buildLines({price: '€1,800'}))).toEqual([
      'decimalSeparator',
    ]);
  });

  it('asks about a weight of 31.103 beside prices with decimal commas', () => {
    const lines = buildLines({quantity: '31.103', price: '€45,50'});

    expect(listQuestionKinds(lines)).toEqual(['decimalSeparator']);
  });

  it('applies the chosen separator', () => {
    const lines = buildLines({quantity: '1.250'});

    expect(readHoldings(lines, {decimalSeparator: ','})).toMatchObject([
      {quantity: 1250},
    ]);
  });

  it('refuses 1,800 in a file that uses both separators', () => {
    const lines = buildLines(
      {price: '€1,800'},
      {price: '€4.5'},
      {price: '€4,5'},
    );

    expect(readErrors(lines)).toEqual([[2, 'Unit price', 'number.ambiguous']]);
  });

  it('rounds a computed quantity to a precision that can be stored', () => {
    const [holding] = readHoldings(buildLines({quantity: '0.321507465686'}));

    expect(holdingInputSchema.parse(holding).quantity).toBe(0.32150747);
  });
});

describe('dates', () => {
  it.each([
    '2020/3/15',
    '20200315',
    '15/03/2020',
    '3/15/20',
    '15-Mar-20',
    'March 15th, 2020',
    'Sunday, 15 March 2020',
    '2020-03-15T23:30:00-08:00',
    '3/15/2020 4:05 PM',
    '2020年3月15日',
  ])('reads %s', date => {
    expect(readHoldings(buildLines({date}))).toMatchObject([
      {purchasedAt: '2020-03-15'},
    ]);
  });

  it('decides the order from a later row', () => {
    const [holding] = readHoldings(
      buildLines({date: '01/02/2020'}, {date: '25/02/2020'}),
    );

    expect(holding.purchasedAt).toBe('2020-02-01');
  });

  it('asks for the order when every date has two readings', () => {
    expect(readCsv(buildLines({date: '01/02/2020'}))).toMatchObject({
      questions: [{kind: 'dateOrder', options: ['dayFirst', 'monthFirst']}],
      rows: undefined,
    });
  });

  it('applies the chosen order', () => {
    const lines = buildLines({date: '01/02/2020'});

    expect(readHoldings(lines, {dateOrder: 'monthFirst'})).toMatchObject([
      {purchasedAt: '2020-01-02'},
    ]);
  });

  it('refuses an ambiguous date in a file that uses both orders', () => {
    const lines = buildLines(
      {date: '01/02/2020'},
      {date: '25/02/2020'},
      {date: '02/25/2020'},
    );

    expect(readErrors(lines)).toEqual([[2, 'Date', 'date.mixedOrders']]);
  });

  it.each([
    ['2021-02-29', 'date.invalid'],
    ['March 2020', 'date.invalid'],
    ['2027-01-12', 'date.future'],
    ['1969-12-31', 'date.tooEarly'],
    ['43905', 'date.serialNumber'],
  ])('refuses %s with %s', (date, code) => {
    expect(readErrors(buildLines({date}))).toEqual([[2, 'Date', code]]);
  });
});

describe('prices', () => {
  it('asks which dollar a $ is', () => {
    expect(readCsv(buildLines({price: '$45'})).questions).toMatchObject([
      {kind: 'currency', options: ['USD', 'CAD', 'AUD', 'HKD']},
    ]);
  });

  it('lets the Currency column decide a $', () => {
    expect(readHoldings([HEADER, '2020-03-15,2,g,24,$45,CAD'])).toMatchObject([
      {currency: 'CAD'},
    ]);
  });

  it('refuses a symbol that contradicts the Currency column', () => {
    expect(readErrors([HEADER, '2020-03-15,2,g,24,€45,USD'])).toEqual([
      [2, 'Unit price', 'currencyMismatch'],
    ]);
  });

  it('asks whether a column named Price is per unit or in total', () => {
    const lines = ['Date,Qty,Unit,Karat,Price', '2020-03-15,2,g,24,€90'];

    expect(listQuestionKinds(lines)).toEqual(['priceBasis']);
    expect(readHoldings(lines, {priceBasis: 'total'})).toMatchObject([
      {pricePerUnit: 45},
    ]);
  });

  it('asks when the total includes more than the unit price explains', () => {
    const lines = [`${HEADER},Total`, '2020-03-15,2,g,24,45,EUR,100'];

    expect(listQuestionKinds(lines)).toEqual(['priceSource']);
  });

  it('reads a Cost column beside a unit price as the total', () => {
    const lines = [`${HEADER},Cost`, '2020-03-15,2,g,24,45,EUR,100'];

    expect(readHoldings(lines, {priceSource: 'total'})).toMatchObject([
      {pricePerUnit: 50},
    ]);
  });

  it('prefers the total where the unit price is its rounding', () => {
    const lines = [`${HEADER},Total`, '2020-03-15,3,g,24,33.33,EUR,100'];

    expect(readHoldings(lines)).toMatchObject([{pricePerUnit: 100 / 3}]);
  });

  it('refuses a price per gram for a quantity in ounces', () => {
    const lines = ['Date,Qty,Unit,Karat,Price/g', '2020-03-15,2,oz,24,€45'];

    expect(readErrors(lines)).toEqual([[2, 'Price/g', 'unitMismatch']]);
  });

  it('needs a price for a purchase and none for a gift', () => {
    const lines = [
      `${HEADER},Gift`,
      '2020-03-15,2,g,24,,,yes',
      '2020-03-15,2,g,24,,,no',
    ];

    expect(readErrors(lines)).toEqual([[3, 'Unit price', 'empty']]);
  });
});
