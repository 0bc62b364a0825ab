import {screen} from '@testing-library/react-native';

import {pressControl} from '../support/renderApp';
import {createSeries} from '../support/series';
import {
  failWrites,
  fillField,
  openPortfolio,
  pickDate,
  pressTwice,
  readStoredPortfolio,
  selectOption,
} from './screenSteps';

async function enterPurchase(quantity: string, price: string) {
  await pressControl('button', 'Add purchase');
  await fillField('Quantity', quantity);
  await fillField(/^Price per/, price);
}

describe('a new holding', () => {
  it('stores every field', async () => {
    const {services} = await openPortfolio();
    await enterPurchase('3', '100');
    await selectOption('Unit', 'Grams');
    await selectOption('Karat', '14K');
    await selectOption('Currency', 'EUR');
    await pressControl('radio', 'Total');
    await pickDate('2026-08-15');
    await fillField('Note', ' Ring ');

    await pressControl('button', 'Save');

    expect((await readStoredPortfolio(services))?.holdings).toMatchObject([
      {
        unitType: 'g',
        quantity: 3,
        remainingQty: 3,
        karat: 14,
        pricePerUnit: 100 / 3,
        currency: 'EUR',
        purchasedAt: '2026-08-15',
        isGift: false,
        note: 'Ring',
      },
    ]);
  });

  it("reads numbers in the device's locale", async () => {
    const {services} = await openPortfolio(undefined, environment => {
      environment.services.locale.languageTag = 'de-DE';
    });
    await enterPurchase('0,5', '1.800,50');

    await pressControl('button', 'Save');

    expect((await readStoredPortfolio(services))?.holdings).toMatchObject([
      {quantity: 0.5, pricePerUnit: 1800.5},
    ]);
  });

  it("previews a coin's fine weight, value and premium on the purchase date", async () => {
    await openPortfolio(undefined, ({stub}) =>
      stub.market.setHistory('XAU', createSeries({'2026-08-14': 1600})),
    );
    await enterPurchase('2', '1680');

    await selectOption('Unit', 'Krugerrand');
    await pickDate('2026-08-15');

    expect(screen.getByTestId('holding-fine-weight')).toHaveTextContent(
      '2 troy oz · 62.21 g',
    );
    expect(screen.getByTestId('holding-value')).toHaveTextContent('$4,000.00');
    expect(screen.getByTestId('holding-premium')).toHaveTextContent(
      '$160.00 (5.00%)',
    );
  });

  it('shows each error at its field, and stores nothing', async () => {
    const {services} = await openPortfolio();
    await enterPurchase('0.123456789', '1e5');
    await pickDate('2027-01-13');
    await fillField('Note', 'x'.repeat(201));

    await pressControl('button', 'Save');

    expect(
      screen.getAllByRole('alert').map(alert => alert.props.children),
    ).toEqual([
      'Use at most 8 decimal places',
      'The date cannot be in the future',
      'Use digits only, like 12.5',
      'Use 200 characters or fewer',
    ]);
    expect(await readStoredPortfolio(services)).toBeUndefined();
  });

  it('saves once for a double tap', async () => {
    const {services} = await openPortfolio();
    await enterPurchase('1', '1800');

    await pressTwice('Save');

    expect((await readStoredPortfolio(services))?.holdings).toHaveLength(1);
  });

  it('stays open with the cause of a failed write, and saves on retry', async () => {
    const {services} = await openPortfolio();
    await enterPurchase('1', '1800');
    failWrites(services);

    await pressControl('button', 'Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/no space left/);
    services.files.selectFault = () => undefined;
    await pressControl('button', 'Save');

    expect(screen.getByTestId('portfolio-cost')).toHaveTextContent('$1,800.00');
  });

  it('asks before it discards typed text', async () => {
    await openPortfolio();
    await enterPurchase('7', '1800');

    await pressControl('button', 'Close');
    await pressControl('button', 'Keep editing');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('7');
    await pressControl('button', 'Close');
    await pressControl('button', 'Discard');

    expect(screen.getByText('No holdings yet')).toBeOnTheScreen();
  });

  it('closes without a question when nothing was typed', async () => {
    await openPortfolio();
    await enterPurchase('', '');

    await pressControl('button', 'Close');

    expect(screen.getByText('No holdings yet')).toBeOnTheScreen();
  });
});
