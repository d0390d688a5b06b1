import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const haptics = {
  pick: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};
