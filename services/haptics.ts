import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone with no motor rejects these, which is no reason to trouble the user.
const ignore = (): void => undefined;

export const tapFeedback = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore);

export const successFeedback = (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore);
