import {screen} from '@testing-library/react-native';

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
