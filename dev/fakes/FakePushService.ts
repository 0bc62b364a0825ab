import {AppState} from 'react-native';

import type {Unsubscribe} from '../../src/services/deviceServices';
import type {
  PushEvent,
  PushMessage,
  PushPermission,
  PushService,
} from '../../src/services/PushService';

export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  /** The user's answer to the system's permission prompt. */
  promptAnswer: PushPermission = 'granted';
  settingsOpenCount = 0;
  /** Every message that `showMessage` received. */
  readonly shownMessages: PushMessage[] = [];

  private readonly listeners = new Set<(event: PushEvent) => void>();

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async getToken(): Promise<null> {
    return null;
  }

  onMessage(listener: (event: PushEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async showMessage(message: PushMessage): Promise<void> {
    this.shownMessages.push(message);
    if (AppState.currentState !== 'background') {
      this.emitEvent({type: 'received', message});
    }
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  /** Emits a scripted event, immediately. */
  emitEvent(event: PushEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
