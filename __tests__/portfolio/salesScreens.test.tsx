import {screen} from '@testing-library/react-native';

import {advanceTime, pressControl} from '../support/renderApp';
import {createPortfolio, listRemainingQuantities, sellLots} from './builders';
import {
  failWrites,
  fillField,
  openPortfolio,
  pickDate,
  pressTwice,
  readStoredPortfolio,
  selectOption,
} from './screenSteps';

async function enterSale(quantity: string, price: string) {
  await pressControl('button', 'Sell');
  await fillField('Quantity', quantity);
  await fillField(/^Price per/, price);
}

describe('the Sell sheet', () => {
  it('prefills the spot value of one unit, which a new quote does not move', async () => {
    const {stub} = await openPortfolio(
      createPortfolio({unitType: 'sovereign', karat: 22}),
    );
    await pressControl('button', 'Sell');

    stub.market.setQuote('XAU', {price: 2100});
    await advanceTime(30_000);

    expect(screen.getByLabelText('Price per coin')).toHaveDisplayValue(
      '470.84',
    );
  });

  it('rounds the prefilled price as the screens round it', async () => {
    await openPortfolio(createPortfolio({}), ({stub}) =>
      stub.market.setQuote('XAU', {price: 2049.995}),
    );

    await pressControl('button', 'Sell');

    expect(screen.getByLabelText('Price per bar')).toHaveDisplayValue(
      '2050.00',
    );
  });

  it('replaces a typed price when the unit changes', async () => {
    await openPortfolio(createPortfolio({}, {unitType: 'g'}));
    await enterSale('1', '2100');

    await selectOption('Unit', 'Grams');

    expect(screen.getByLabelText('Price per g')).toHaveDisplayValue('64.30');
  });

  it('no longer offers a unit after "Sell all"', async () => {
    await openPortfolio(
      createPortfolio(
        {unitType: 'g', quantity: 0.1},
        {unitType: 'g', quantity: 0.2},
        {unitType: 'grain'},
      ),
    );
    await pressControl('button', 'Sell');

    await pressControl('button', 'Sell all');
    await pressControl('button', 'Confirm sale');
    await pressControl('button', 'Sell');
    await pressControl('button', /^Unit,/);

    expect(screen.getByRole('radio')).toHaveAccessibleName('Grains');
  });

  it('counts only the lots bought by the sale date as available', async () => {
    await openPortfolio(
      createPortfolio({}, {quantity: 4, purchasedAt: '2026-12-01'}),
    );
    await enterSale('2', '2100');

    await pickDate('2026-11-30');

    expect(screen.getByText('Only 1 available')).toBeOnTheScreen();
  });

  it('asks which karat was sold before it shows a gain', async () => {
    await openPortfolio(
      createPortfolio(
        {unitType: 'g', quantity: 10, karat: 24, pricePerUnit: 60},
        {unitType: 'g', quantity: 10, karat: 14, pricePerUnit: 35},
      ),
    );
    await enterSale('10', '38');

    await pressControl('button', 'Confirm sale');
    expect(screen.getByText('Choose which karat you sold')).toBeOnTheScreen();
    await selectOption('Karat', '14K');
    expect(screen.getByTestId('sale-gain')).toHaveTextContent('+$30.00');
    await selectOption('Karat', 'All karats');
    expect(screen.getByTestId('sale-gain')).toHaveTextContent('-$220.00');
  });

  it('shows gift proceeds on their own line', async () => {
    await openPortfolio(createPortfolio({}, {isGift: true}));

    await enterSale('2', '2100');

    expect(screen.getByTestId('sale-gift-proceeds')).toHaveTextContent(
      '$2,100.00',
    );
    expect(screen.getByTestId('sale-gain')).toHaveTextContent('+$300.00');
  });

  it('records one sale for a double tap', async () => {
    const {services} = await openPortfolio(createPortfolio({quantity: 5}));
    await enterSale('1', '2100');

    await pressTwice('Confirm sale');

    expect((await readStoredPortfolio(services))?.sales).toHaveLength(1);
  });

  it('stays open with the cause of a failed write', async () => {
    const {services} = await openPortfolio(createPortfolio({}));
    await enterSale('1', '2100');
    failWrites(services);

    await pressControl('button', 'Confirm sale');

    expect(screen.getByRole('alert')).toHaveTextContent(/no space left/);
  });

  it("without any rate, records a sale in the purchase's currency only", async () => {
    const {services} = await openPortfolio(
      createPortfolio({currency: 'EUR'}),
      ({stub}) => stub.setSwitches({fault: 'offline'}),
    );
    await enterSale('1', '2100');

    await pressControl('button', 'Confirm sale');
    expect(screen.getByText(/no exchange rate has loaded/)).toBeOnTheScreen();
    await selectOption('Currency', 'EUR');
    await pressControl('button', 'Confirm sale');

    expect((await readStoredPortfolio(services))?.sales).toMatchObject([
      {currency: 'EUR', realizedGain: 300},
    ]);
  });

  it('asks before it discards typed text', async () => {
    await openPortfolio(createPortfolio({}));
    await enterSale('1', '2100');

    await pressControl('button', 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Closed positions', () => {
  const twoSales = sellLots(
    sellLots(createPortfolio({}, {pricePerUnit: 2200})),
    {
      soldAt: '2026-07-01',
    },
  );

  async function openClosedPositions() {
    const environment = await openPortfolio(twoSales);
    await pressControl('button', /^Closed positions/);
    return environment;
  }

  it('lists each gain with the running total, newest first', async () => {
    await openClosedPositions();

    const [newest, oldest] = screen.getAllByRole('button', {name: /Total/});

    expect(newest).toHaveAccessibleName(/-\$100\.00, Total \+\$200\.00$/);
    expect(oldest).toHaveAccessibleName(/\+\$300\.00, Total \+\$300\.00$/);
  });

  it('opens a sold-out holding from the lots of its sale', async () => {
    await openClosedPositions();

    await pressControl('button', /Jul 1, 2026/);
    await pressControl('button', '1 × 24K · Jan 15, 2024, $2,200.00');

    expect(screen.getByLabelText('Price per bar')).toHaveDisplayValue('2200');
  });

  it('restores the lots of a deleted sale', async () => {
    const {services} = await openClosedPositions();

    await pressControl('button', /Jun 1, 2026/);
    await pressControl('button', 'Delete sale');
    await pressTwice('Delete');

    const stored = await readStoredPortfolio(services);
    expect(stored && listRemainingQuantities(stored)).toEqual([1, 0]);
    expect(screen.getByTestId('closed-total')).toHaveTextContent('-$100.00');
  });
});
