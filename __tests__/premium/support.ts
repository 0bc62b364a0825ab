import {act, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {advanceTime} from '../support/renderApp';
import {
  createTestEnvironment,
  type TestEnvironment,
} from '../support/testServices';

export function createFreeEnvironment(): TestEnvironment {
  const environment = createTestEnvironment();
  environment.services.billing.ownedPlan = null;
  return environment;
}

export function countLockedTabs(): number {
  return screen.queryAllByRole('tab', {name: /, premium$/}).length;
}

/** Notifies the listeners that the preset's AppState mock has recorded. */
export async function changeAppState(state: AppStateStatus): Promise<void> {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
  await advanceTime();
}

export async function returnToForeground(): Promise<void> {
  await changeAppState('background');
  await changeAppState('active');
}
