import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

/** Shows `message` as a toast. A repeated message replaces the visible one. */
export function showToast(kind: 'success' | 'error', message: string): void {
  toast[kind](message, { id: message });
  // A toast is a live region, which only Android announces.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
