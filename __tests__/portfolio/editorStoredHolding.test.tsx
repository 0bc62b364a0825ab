import {screen} from '@testing-library/react-native';

import {pressControl} from '../support/renderApp';
import {createPortfolio, sellLots} from './builders';
import {
  fillField,
  openPortfolio,
  pressTwice,
  readStoredPortfolio,
  selectOption,
} from './screenSteps';

describe('a stored holding', () => {
  const boughtForTotal = createPortfolio({quantity: 3, pricePerUnit: 100 / 3});

  it('shows a price that was entered as a total as that total', async () => {
    await openPortfolio(boughtForTotal);

    await pressControl('button', /^1 oz bar,/);

    expect(screen.getByLabelText('Total price')).toHaveDisplayValue('100');
  });

  it('converts its price when Total is chosen', async () => {
    await openPortfolio(createPortfolio({quantity: 2, pricePerUnit: 1800}));
    await pressControl('button', /^1 oz bar,/);

    await pressControl('radio', 'Total');

    expect(screen.getByLabelText('Total price')).toHaveDisplayValue('3600');
  });

  it('keeps its exact price when Per unit is chosen', async () => {
    const {services} = await openPortfolio(boughtForTotal);
    await pressControl('button', /^1 oz bar,/);

    await pressControl('radio', 'Per unit');
    await pressControl('button', 'Save');

    expect(await readStoredPortfolio(services)).toEqual(boughtForTotal);
  });

  it('gets its price back when Gift is saved on and then off', async () => {
    const {services} = await openPortfolio(boughtForTotal);

    for (let editCount = 0; editCount < 2; editCount++) {
      await pressControl('button', /^1 oz bar,/);
      await pressControl('switch', 'Gift');
      await pressControl('button', 'Save');
    }

    expect(await readStoredPortfolio(services)).toEqual(boughtForTotal);
  });

  it("does not pass a coin's fixed karat on to another unit", async () => {
    await openPortfolio(createPortfolio({unitType: 'krugerrand', karat: 22}));
    await pressControl('button', /^Krugerrand,/);

    await selectOption('Unit', '1 oz bar');

    expect(screen.getByTestId('holding-value')).toHaveTextContent('$2,000.00');
  });

  it('is deleted after a confirmation', async () => {
    await openPortfolio(boughtForTotal);
    await pressControl('button', /^1 oz bar,/);

    await pressControl('button', 'Delete holding');
    await pressTwice('Delete');

    expect(screen.getByText('No holdings yet')).toBeOnTheScreen();
  });

  describe('that a sale consumed', () => {
    async function openSoldHolding() {
      const environment = await openPortfolio(
        sellLots(boughtForTotal, {quantity: 2}),
      );
      await pressControl('button', /^1 oz bar,/);
      return environment;
    }

    it('names the sale that blocks its deletion', async () => {
      await openSoldHolding();

      expect(
        screen.getByRole('button', {name: 'Delete holding'}),
      ).toBeDisabled();
      expect(
        screen.getByText(/first delete the sale of Jun 1, 2026/),
      ).toBeOnTheScreen();
    });

    it('values only what is left', async () => {
      await openSoldHolding();

      expect(screen.getByTestId('holding-value')).toHaveTextContent(
        '$2,000.00',
      );
    });

    it('refuses a quantity below the sold quantity', async () => {
      await openSoldHolding();
      await fillField('Quantity', '1');

      await pressControl('button', 'Save');

      expect(screen.getByText(/^2 already sold/)).toBeOnTheScreen();
    });

    it('keeps its exact price when its quantity changes', async () => {
      const {services} = await openSoldHolding();
      await fillField('Quantity', '5');

      await pressControl('button', 'Save');

      expect((await readStoredPortfolio(services))?.holdings).toMatchObject([
        {quantity: 5, remainingQty: 3, pricePerUnit: 100 / 3},
      ]);
    });
  });
});
