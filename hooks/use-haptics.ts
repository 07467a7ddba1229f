import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export interface Haptics {
  playTap: () => void;
  playSuccess: () => void;
  playWarning: () => void;
  playError: () => void;
}

/** Many tablets have no vibration motor, so a rejected `feedback` is not an error. */
function playOptionalFeedback(feedback: Promise<void>): void {
  void Promise.allSettled([feedback]);
}

const haptics: Haptics = {
  playTap: () => playOptionalFeedback(selectionAsync()),
  playSuccess: () => playOptionalFeedback(notificationAsync(NotificationFeedbackType.Success)),
  playWarning: () => playOptionalFeedback(notificationAsync(NotificationFeedbackType.Warning)),
  playError: () => playOptionalFeedback(notificationAsync(NotificationFeedbackType.Error)),
};

export function useHaptics(): Haptics {
  return haptics;
}
