import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { showToast } from '@/components/feedback/toast';

export async function copyText(text, confirmation) {
  if (await setStringAsync(text)) showToast({ text: confirmation });
  else showToast({ kind: 'error', text: 'Could not copy it here.' });
}

/** Opens the share sheet, or copies the message in a browser that has none. */
export async function shareText(message) {
  try {
    await Share.share({ message });
  } catch (error) {
    if (error.name !== 'AbortError') await copyText(message, 'Message copied. Paste it into a chat.');
  }
}
