import {act, fireEvent, screen} from '@testing-library/react-native';

import type {Portfolio} from '../../src/domain/portfolio/types';
import type {AppServices} from '../../src/services/AppServices';
import {createDocumentStore} from '../../src/store/persistence/documentStore';
import {PORTFOLIO_FORMAT} from '../../src/store/portfolio/portfolioFormat';
import {advanceTime, pressControl, renderApp} from '../support/renderApp';
import {
  createTestEnvironment,
  type TestEnvironment,
} from '../support/testServices';

/** Launches on `portfolio`, after `arrange` has set up the fakes, and opens its tab. */
export async function openPortfolio(
  portfolio?: Portfolio,
  arrange?: (environment: TestEnvironment) => unknown,
): Promise<TestEnvironment> {
  const environment = createTestEnvironment();
  if (portfolio) {
    await environment.services.files.writeFile(
      'documents',
      'portfolio.1.json',
      JSON.stringify({version: 1, data: portfolio}),
    );
  }
  await arrange?.(environment);
  await renderApp(environment.services);
  await pressControl('tab', 'Portfolio');
  return environment;
}

export async function readStoredPortfolio({files}: AppServices) {
  return (await createDocumentStore(files, PORTFOLIO_FORMAT).load()).data;
}

export async function fillField(
  label: string | RegExp,
  text: string,
): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function selectOption(
  label: string,
  option: string,
): Promise<void> {
  await pressControl('button', new RegExp(`^${label},`));
  await pressControl('radio', option);
}

export async function pickDate(date: string): Promise<void> {
  await pressControl('button', /^Date,/);
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
  await advanceTime();
}

/** Presses twice before React renders again. */
export async function pressTwice(name: string): Promise<void> {
  const button = screen.getByRole('button', {name});
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export function failWrites({files}: TestEnvironment['services']): void {
  files.selectFault = ({type}) => (type === 'writeFile' ? 'reject' : undefined);
}
