import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces each new `message`. On phones, `role="alert"` announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
