import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const ignore = (): void => undefined;

export function tick(): void {
  selectionAsync().catch(ignore);
}

export function signalVerdict(isCorrect: boolean): void {
  notificationAsync(isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(ignore);
}
