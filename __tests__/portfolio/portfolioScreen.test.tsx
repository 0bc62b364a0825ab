import {screen} from '@testing-library/react-native';

import * as summaryModule from '../../src/domain/portfolio/summary';
import {advanceTime, pressControl, relaunchApp} from '../support/renderApp';
import type {TestEnvironment} from '../support/testServices';
import {createSeries} from '../support/series';
import {createPortfolio, sellLots} from './builders';
import {fillField, openPortfolio, readStoredPortfolio} from './screenSteps';

describe('totals', () => {
  it('follow a new quote without walking the lots again', async () => {
    const {stub} = await openPortfolio(createPortfolio({}));
    const summarize = jest.spyOn(summaryModule, 'summarizePortfolio');

    stub.market.setQuote('XAU', {price: 2100});
    await advanceTime(30_000);

    expect(screen.getByTestId('portfolio-value')).toHaveTextContent(
      '$2,100.00',
    );
    expect(
      screen.getByRole('button', {name: /\$2,100\.00, \+16\.67%$/}),
    ).toBeOnTheScreen();
    expect(summarize).not.toHaveBeenCalled();
  });

  it('are dashes without a spot price, except for the cost', async () => {
    await openPortfolio(createPortfolio({}), ({stub}) =>
      stub.setSwitches({fault: 'offline'}),
    );

    expect(screen.getByTestId('portfolio-value')).toHaveTextContent('—');
    expect(screen.getByTestId('portfolio-unrealized')).toHaveTextContent('—');
    expect(screen.getByTestId('portfolio-cost')).toHaveTextContent('$1,800.00');
  });

  it("use the purchase date's rate in another display currency", async () => {
    await openPortfolio(
      createPortfolio({pricePerUnit: 1500}),
      ({services, stub}) => {
        services.deviceCurrency = 'EUR';
        stub.market.setHistory('EUR', createSeries({'2024-01-15': 0.8}));
      },
    );

    expect(screen.getByTestId('portfolio-unrealized')).toHaveTextContent(
      '▲ €600.00 (50.00%)',
    );
  });

  it('are marked as estimated without the rate history', async () => {
    await openPortfolio(createPortfolio({currency: 'EUR'}), ({stub}) =>
      stub.setSwitches({fault: 'error', match: '/fx/history'}),
    );

    expect(screen.getByText('Cost (estimated)')).toBeOnTheScreen();
    expect(screen.getByText('unrealized (estimated)')).toBeOnTheScreen();
  });
});

describe('hidden amounts', () => {
  const portfolio = sellLots(
    createPortfolio({quantity: 37, pricePerUnit: 1777}),
    {quantity: 14},
  );
  // Any money, or the bought, sold or open quantity, or the price.
  const AMOUNT = /\$\d|\b(37|14|23|1777)\b/;

  /** Returns every text, label and field value on the visible screen. */
  function listOutput(): string[] {
    const labels = screen
      .queryAllByLabelText(/./)
      .flatMap(({props}) => [
        props['aria-label'] ?? props.accessibilityLabel,
        props.value ?? '',
      ]);
    const texts = screen
      .queryAllByText(AMOUNT)
      .map(({props}) => String(props.children));
    return [...labels, ...texts].filter(output => !/^Date,/.test(output));
  }

  it.each([
    ['Portfolio', []],
    ['the editor', [/^1 oz bar,/]],
    ['the Sell sheet', ['Sell']],
    ['Closed positions', [/^Closed positions/]],
    ['a sale', [/^Closed positions/, /Jun 1, 2026/, 'Delete sale']],
  ])('appear nowhere on %s', async (_screenName, buttonNames) => {
    await openPortfolio(portfolio);
    expect(listOutput()).toContainEqual(expect.stringMatching(AMOUNT));

    await pressControl('button', 'Hide amounts');
    for (const name of buttonNames) {
      await pressControl('button', name);
    }

    expect(listOutput()).not.toContainEqual(expect.stringMatching(AMOUNT));
  });

  it('are not altered by an edit of the note', async () => {
    const {services} = await openPortfolio(createPortfolio({}));
    await pressControl('button', 'Hide amounts');
    await pressControl('button', /^1 oz bar,/);

    await fillField('Note', 'Safe');
    await pressControl('button', 'Save');

    expect(await readStoredPortfolio(services)).toEqual(
      createPortfolio({note: 'Safe'}),
    );
  });
});

describe('storage problems', () => {
  function writeNewestFile(text: string) {
    return ({services}: TestEnvironment) =>
      services.files.writeFile('documents', 'portfolio.2.json', text);
  }

  it('reports a recovery until the user accepts it', async () => {
    const {services} = await openPortfolio(
      createPortfolio({}),
      writeNewestFile('{"ver'),
    );
    expect(screen.getByText(/^Your latest save was damaged/)).toBeOnTheScreen();

    await pressControl('button', 'OK');
    await relaunchApp(services);
    await pressControl('tab', 'Portfolio');

    expect(screen.queryByText(/^Your latest save was damaged/)).toBeNull();
    expect(screen.getByTestId('portfolio-cost')).toHaveTextContent('$1,800.00');
  });

  it('loads on retry after a failed read', async () => {
    const {services} = await openPortfolio(createPortfolio({}), environment => {
      environment.services.files.selectFault = ({path}) =>
        path.includes('portfolio') ? 'reject' : undefined;
    });
    services.files.selectFault = () => undefined;

    await pressControl('button', 'Try again');

    expect(screen.getByTestId('portfolio-cost')).toHaveTextContent('$1,800.00');
  });

  it('asks for an update for a newer document', async () => {
    await openPortfolio(createPortfolio({}), writeNewestFile('{"version":2}'));

    expect(screen.getByText('Update Troyline to continue')).toBeOnTheScreen();
  });

  it('starts again after a confirmation, and keeps the unreadable file', async () => {
    const {services} = await openPortfolio(undefined, writeNewestFile('{"ver'));

    await pressControl('button', 'Start again');
    await pressControl('button', 'Start empty');

    expect(screen.getByText('No holdings yet')).toBeOnTheScreen();
    expect(
      await services.files.readFile('documents', 'portfolio.1.archived'),
    ).toBe('{"ver');
  });
});
