import Toast from 'react-native-toast-message';
import { failedWith, failureText } from './failure';

export function showDone(text: string): void {
  Toast.show({ type: 'success', text1: text });
}

export function showFailure(error: unknown): void {
  const text = failureText(error);
  const refused = failedWith(error, 'forbidden') && !text.startsWith('Admins only');
  Toast.show({
    type: 'error',
    text1: refused ? `Admins only. ${text}` : text,
    visibilityTime: 7000,
  });
}
