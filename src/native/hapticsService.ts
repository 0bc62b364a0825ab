import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';

import type {HapticEffect, HapticsService} from '../services/deviceServices';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export const hapticsService: HapticsService = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
