import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '../../App';
import type {AppServices} from '../../src/services/AppServices';

/** Advances the fake clock, and settles the promises and renders that follow. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when `act` ends, and each round of them may start requests.
  for (let round = 0; round < 3; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function renderApp(services: AppServices): Promise<void> {
  render(<App services={services} />);
  await advanceTime();
}

/** Ends the running app, and launches it again on the same files. */
export async function relaunchApp(services: AppServices): Promise<void> {
  screen.unmount();
  await renderApp(services);
}

export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox' | 'link',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}
