import type {
  DocumentPickerService,
  HapticEffect,
  HapticsService,
  NetworkService,
  Orientation,
  OrientationService,
  PickedDocument,
  ShareService,
  Unsubscribe,
} from '../../src/services/deviceServices';

export class FakeNetworkService implements NetworkService {
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private isConnected = true) {}

  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}

export class FakeHapticsService implements HapticsService {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}

export class FakeOrientationService implements OrientationService {
  allowedOrientation: Orientation | 'any' = 'portrait';

  private readonly listeners = new Set<(orientation: Orientation) => void>();

  setAllowedOrientation(orientation: Orientation | 'any'): void {
    this.allowedOrientation = orientation;
  }

  onDeviceRotation(listener: (orientation: Orientation) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  rotateDevice(orientation: Orientation): void {
    this.listeners.forEach(listener => listener(orientation));
  }
}

export class FakeShareService implements ShareService {
  readonly sharedFiles: {name: string; mimeType: string}[] = [];

  async shareFile(name: string, mimeType: string): Promise<'shared'> {
    this.sharedFiles.push({name, mimeType});
    return 'shared';
  }
}

export class FakeDocumentPickerService implements DocumentPickerService {
  /** The result of every pick; null is a cancellation. */
  nextDocument: PickedDocument | null = null;

  async pickDocument(): Promise<PickedDocument | null> {
    return this.nextDocument;
  }
}
