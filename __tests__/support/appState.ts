import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {advanceTime} from './renderApp';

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
