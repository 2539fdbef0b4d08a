import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export interface HapticsService {
  signalKeyPress: () => void;
  signalSuccess: () => void;
  signalError: () => void;
}

export const haptics: HapticsService = {
  signalKeyPress: () => void selectionAsync(),
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalError: () => void notificationAsync(NotificationFeedbackType.Error),
};
