import {fireEvent, screen} from '@testing-library/react-native';

import {QUOTE_POLL_INTERVAL_MS} from '../../src/api/marketApi';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import {createTestEnvironment} from '../support/testServices';

async function openCalculator(environment = createTestEnvironment()) {
  await renderApp(environment.services);
  await pressControl('tab', 'Calculator');
  return environment;
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function selectUnit(name: string) {
  await pressControl('button', /^Unit,/);
  await pressControl('radio', name);
}

async function selectAdjustment(name: string) {
  await pressControl('button', 'Adjust, Off');
  await pressControl('radio', name);
}

const getResult = () => screen.getByTestId('calculator-result');

it('opens with adjustments off and collapsed', async () => {
  await openCalculator();

  expect(screen.getByRole('button', {name: 'Adjust, Off'})).toBeCollapsed();
  expect(getResult()).toHaveTextContent('$64.30');
});

it('selects a karat from the table', async () => {
  await openCalculator();
  await typeText('Weight', '31.1034768');

  await pressControl('radio', '18K, fineness .750, $48.23');

  expect(getResult()).toHaveTextContent('$1,500.00');
});

it('shows a chip for a karat that was selected from the full list', async () => {
  await openCalculator();

  await pressControl('button', 'All karats');
  fireEvent.press(screen.getByLabelText('19K'));

  expect(screen.getByLabelText('19K')).toBeChecked();
});

it('follows the live price', async () => {
  const {stub} = await openCalculator();
  await selectUnit('Troy ounces');

  stub.market.setQuote('XAU', {price: 2100});
  await advanceTime(QUOTE_POLL_INTERVAL_MS);

  expect(getResult()).toHaveTextContent('$2,100.00');
});

it('keeps the weight when switching to value to weight', async () => {
  await openCalculator();
  await selectUnit('Pennyweights');
  await pressControl('radio', '9K, fineness .375, $37.50');
  await typeText('Weight', '0.333');

  await pressControl('radio', 'Value to weight');

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('12.49');
  expect(getResult()).toHaveTextContent('0.333 dwt');
});

describe('after switching a value of 1000 to weight to value', () => {
  beforeEach(async () => {
    await openCalculator();
    await pressControl('radio', 'Value to weight');
    await typeText('Value', '1000');
    await pressControl('radio', 'Weight to value');
  });

  it('keeps the value although the weight is rounded', () => {
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('15.552');
    expect(getResult()).toHaveTextContent('$1,000.00');
  });

  it('prices the visible weight in another unit', async () => {
    await selectUnit('Troy ounces');

    expect(getResult()).toHaveTextContent('$31,104.00');
  });
});

it('reads a decimal comma in a German locale', async () => {
  const environment = createTestEnvironment();
  environment.services.locale.languageTag = 'de-DE';
  await openCalculator(environment);

  await typeText('Weight', '0,5');

  expect(getResult()).toHaveTextContent('32,15 $');
});

it('shows an error and no result for an invalid weight', async () => {
  await openCalculator();

  await typeText('Weight', '1,2,3');

  expect(screen.getByText('Use digits only, like 12.5')).toBeOnTheScreen();
  expect(getResult()).toHaveTextContent('—');
  expect(screen.getByRole('button', {name: 'Add to portfolio'})).toBeDisabled();
});

it('rejects a weight of 0 only when the field loses focus', async () => {
  await openCalculator();
  await typeText('Weight', '0');
  expect(screen.queryByText('Must be more than 0')).toBeNull();

  fireEvent(screen.getByLabelText('Weight'), 'blur');

  expect(screen.getByText('Must be more than 0')).toBeOnTheScreen();
});

it('itemizes a selling price', async () => {
  await openCalculator();
  await typeText('Weight', '10');
  await pressControl('radio', /^22K, fineness/);

  await selectAdjustment('Selling');
  await typeText('Making charge', '10');
  await typeText('Tax', '3');

  expect(screen.getByLabelText('Melt value, $589.43')).toBeOnTheScreen();
  expect(screen.getByLabelText('Making charge 10%, +$58.94')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax 3%, +$19.45')).toBeOnTheScreen();
  expect(getResult()).toHaveTextContent('$667.82');
});

it.each([
  ['Selling', 'Tax', 'abc'],
  ['Scrap', 'Payout', '0'],
  ['Scrap', 'Payout', ''],
])('shows no result for %s with a %s of "%s"', async (kind, label, text) => {
  await openCalculator();
  await selectAdjustment(kind);

  await typeText(label, text);

  expect(getResult()).toHaveTextContent('—');
  expect(
    screen.getByText('Check the percentages under Adjust'),
  ).toBeOnTheScreen();
});

it('restores the unit, karat and adjustments after a relaunch', async () => {
  const {services} = await openCalculator();
  await selectUnit('Troy ounces');
  await pressControl('radio', /^18K, fineness/);
  await selectAdjustment('Scrap');
  await typeText('Payout', '80');

  await relaunchApp(services);
  await pressControl('tab', 'Calculator');

  expect(getResult()).toHaveTextContent('$1,200.00');
});

it('shows no value without a price', async () => {
  const environment = createTestEnvironment();
  environment.stub.setSwitches({fault: 'offline'});

  await openCalculator(environment);

  expect(screen.queryByTestId('calculator-result')).toBeNull();
  expect(
    screen.getByRole('radio', {name: '24K, fineness .999, —'}),
  ).toBeOnTheScreen();
});
