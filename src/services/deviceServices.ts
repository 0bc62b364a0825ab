export type Unsubscribe = () => void;

export interface NetworkService {
  /** Calls `listener` with the current state, and then on every change. */
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type HapticEffect = 'selection' | 'success' | 'error';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}

export type Orientation = 'portrait' | 'landscape';

export interface OrientationService {
  /** `any` lets the window follow the device. */
  setAllowedOrientation(orientation: Orientation | 'any'): void;
  /** Reports how the device is held, even while the window is locked. */
  onDeviceRotation(listener: (orientation: Orientation) => void): Unsubscribe;
}

export interface ShareService {
  /** Opens the share sheet for a file of the `exports` directory. */
  shareFile(name: string, mimeType: string): Promise<'shared' | 'cancelled'>;
}

export interface PickedDocument {
  name: string;
  /** Size in bytes, or null when the file provider does not report it. */
  size: number | null;
  /** Reads the document as UTF-8. */
  readText(): Promise<string>;
}

export interface DocumentPickerService {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
