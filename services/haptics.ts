import { noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone that cannot vibrate loses nothing.
export const lightHaptic = () => void impactAsync(ImpactFeedbackStyle.Light).catch(noop);
export const successHaptic = () => void notificationAsync(NotificationFeedbackType.Success).catch(noop);
