import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface HapticsService {
  notifySuccess(): void;
  notifyError(): void;
}

export const nativeHaptics: HapticsService = {
  notifySuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  notifyError: () => void notificationAsync(NotificationFeedbackType.Error),
};
