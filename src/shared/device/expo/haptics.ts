import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../contracts/system';

// A phone without a vibration motor must not fail the action that the feedback accompanies.
function ignoreFailure(): void {}

export const haptics: Haptics = {
  playImpact() {
    impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreFailure);
  },

  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
  },
};
