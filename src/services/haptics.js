import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

export const haptics = {
  playSelection: () => selectionAsync(),
  playImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  playError: () => notificationAsync(NotificationFeedbackType.Error),
};
