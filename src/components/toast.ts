import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeStorageError } from '../storage/storageErrors';

export type ToastType = 'success' | 'info' | 'error' | 'celebration';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;

export function showToast(type: ToastType, title: string, detail?: string): void {
  const visibilityTime = type === 'success' && !detail ? SHORT_DURATION_MS : LONG_DURATION_MS;
  Toast.show({ type, text1: title, text2: detail, visibilityTime });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

/** The rejection handler for a write that has no form to show its error in. */
export function showStorageErrorToast(error: unknown): void {
  showToast('error', 'That didn’t save', describeStorageError(error));
}

/** A message about an earlier action must not cover, or be mistaken for, the result of the next. */
export function hideToast(): void {
  Toast.hide();
}
