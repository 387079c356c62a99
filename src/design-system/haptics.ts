import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

type Pulse = () => Promise<void>;

const PULSE_INTERVAL_MS = 160;

const playLightPulse: Pulse = () => impactAsync(ImpactFeedbackStyle.Light);
const playMediumPulse: Pulse = () => impactAsync(ImpactFeedbackStyle.Medium);
const playHeavyPulse: Pulse = () => impactAsync(ImpactFeedbackStyle.Heavy);

/** Verdicts differ in pulse count and strength, so a guard can tell them apart without looking. */
const HAPTIC_PATTERNS = {
  select: [() => selectionAsync()],
  save: [() => notificationAsync(NotificationFeedbackType.Success)],
  error: [() => notificationAsync(NotificationFeedbackType.Error)],
  confirm: [playMediumPulse],
  valid: [playHeavyPulse],
  unconfirmed: [playLightPulse, playHeavyPulse],
  used: [playHeavyPulse, playHeavyPulse],
  outsideValidity: [playHeavyPulse, playHeavyPulse, playHeavyPulse],
  unknown: [playLightPulse, playLightPulse, playLightPulse],
  invalid: [playHeavyPulse, playHeavyPulse, playHeavyPulse, playHeavyPulse],
} satisfies Record<string, Pulse[]>;

export type HapticPattern = keyof typeof HAPTIC_PATTERNS;

async function playPulses(pulses: Pulse[]): Promise<void> {
  for (const [index, playPulse] of pulses.entries()) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, PULSE_INTERVAL_MS));
    await playPulse();
  }
}

/** Returns at once. A device without a vibrator rejects the call, which is not an app error. */
export function playHaptic(pattern: HapticPattern): void {
  playPulses(HAPTIC_PATTERNS[pattern]).catch(() => undefined);
}
