import { getStringAsync, setStringAsync } from 'expo-clipboard';

export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}

export function readClipboardText(): Promise<string> {
  return getStringAsync();
}
