import {AppState, Platform} from 'react-native';
import notifee, {AuthorizationStatus, EventType} from 'react-native-notify-kit';

import {createPushService} from '../../src/native/pushService';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const MESSAGE = {title: 'Gold is above $4,000', body: 'Now $4,010 per troy oz'};

const library = jest.mocked(notifee);

function createSubscribedService(appState: 'active' | 'background') {
  AppState.currentState = appState;
  const push = createPushService();
  const listener = jest.fn();
  push.onMessage(listener);
  return {push, listener};
}

async function setAuthorizationStatus(
  authorizationStatus: AuthorizationStatus,
) {
  const settings = await notifee.getNotificationSettings();
  library.getNotificationSettings.mockResolvedValueOnce({
    ...settings,
    authorizationStatus,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('delivers a foreground message to the app instead of the system', async () => {
  const {push, listener} = createSubscribedService('active');

  await push.showMessage(MESSAGE);

  expect(listener).toHaveBeenCalledWith({type: 'received', message: MESSAGE});
  expect(library.displayNotification).not.toHaveBeenCalled();
});

it('shows a background message as a notification', async () => {
  const {push} = createSubscribedService('background');

  await push.showMessage(MESSAGE);

  expect(library.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining(MESSAGE),
  );
});

it('escapes the text of an Android notification', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const {push} = createSubscribedService('background');

  await push.showMessage({...MESSAGE, title: 'S&P < 5'});

  expect(library.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({title: 'S&amp;P &lt; 5'}),
  );
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a tap that arrives through %s',
  async registration => {
    const {push, listener} = createSubscribedService('background');
    await push.showMessage(MESSAGE);
    const [notification] = library.displayNotification.mock.calls[0];
    const [handleEvent] = library[registration].mock.calls[0];

    await handleEvent({type: EventType.PRESS, detail: {notification}});

    expect(listener).toHaveBeenCalledWith({type: 'opened', message: MESSAGE});
  },
);

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
])('maps authorization status %i to %s', async (status, expected) => {
  await setAuthorizationStatus(status);

  expect(await createPushService().getPermission()).toBe(expected);
});

it('reports a blocked Android channel as denied', async () => {
  await setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
  library.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await createPushService().getPermission()).toBe('denied');
});
