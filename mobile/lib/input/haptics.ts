import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A tap that can be felt through gloves. A device with no motor does nothing. */
export const tapFeedback = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
