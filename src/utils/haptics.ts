import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** The tap that confirms a save or a delete. A phone without a motor just goes without. */
export function confirmByTouch(): void {
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
