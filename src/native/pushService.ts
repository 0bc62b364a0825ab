import {AppState, Linking, Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
} from 'react-native-notify-kit';

import {i18n} from '../i18n';
import type {
  PushEvent,
  PushMessage,
  PushPermission,
  PushService,
} from '../services/PushService';
import {PALETTES} from '../theme';

const CHANNEL_ID = 'price-alerts';

async function toPermission({
  authorizationStatus,
}: NotificationSettings): Promise<PushPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

/** Android renders a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function displayNotification({title, body}: PushMessage): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('alerts:title'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    title: escapeText(title),
    body: escapeText(body),
    data: {title, body},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: PALETTES.light.chartLine,
      showTimestamp: true,
    },
    ios: {sound: 'default'},
  });
}

/** Local notifications only: there is no push vendor, and so no token. */
export function createPushService(): PushService {
  const listeners = new Set<(event: PushEvent) => void>();

  function emitEvent(event: PushEvent): void {
    listeners.forEach(listener => listener(event));
  }

  async function handleNotificationEvent({type, detail}: Event): Promise<void> {
    const data = detail.notification?.data;
    if (type === EventType.PRESS && data) {
      const message = {title: String(data.title), body: String(data.body)};
      emitEvent({type: 'opened', message});
    }
  }

  // A tap reaches either handler, depending on the app's state. A tap that
  // launches the app needs no event, because the app opens on Market.
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);

  return {
    getPermission: async () =>
      toPermission(await notifee.getNotificationSettings()),

    requestPermission: async () =>
      toPermission(await notifee.requestPermission({badge: false})),

    getToken: async () => null,

    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    async showMessage(message) {
      // As in the store, iOS's `inactive` state counts as the foreground.
      if (AppState.currentState !== 'background' && listeners.size > 0) {
        emitEvent({type: 'received', message});
      } else {
        await displayNotification(message);
      }
    },

    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
  };
}
