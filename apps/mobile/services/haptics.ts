import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface HapticsService {
  notifySuccess(): void;
  notifyError(): void;
}

/** The screen also shows the outcome, so a device that cannot vibrate is no error. */
function playFeedback(type: NotificationFeedbackType): void {
  notificationAsync(type).catch(() => {});
}

export const nativeHaptics: HapticsService = {
  notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
  notifyError: () => playFeedback(NotificationFeedbackType.Error),
};
