import type {Unsubscribe} from './deviceServices';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushEvent {
  /** `received` arrives in the foreground; `opened` is a tap on a notification. */
  type: 'received' | 'opened';
  message: PushMessage;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves with null when no push vendor is configured. */
  getToken(): Promise<string | null>;
  onMessage(listener: (event: PushEvent) => void): Unsubscribe;
  /** Delivers `message` to `onMessage` in the foreground, else as a notification. */
  showMessage(message: PushMessage): Promise<void>;
  openSystemSettings(): Promise<void>;
}
