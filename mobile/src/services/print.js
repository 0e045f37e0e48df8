import { printAsync } from 'expo-print';

// iOS rejects when its dialog is closed without printing.
const CLOSED = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog on a whole HTML page. */
export async function printPage(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    if (error.code !== CLOSED) throw error;
  }
}
