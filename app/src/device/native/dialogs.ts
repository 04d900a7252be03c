import { Alert } from 'react-native';
import type { Dialogs } from '../parts';

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, destructive }) =>
    new Promise(resolve => {
      const cancel = () => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: cancel },
          {
            text: confirmLabel,
            style: destructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: cancel },
      );
    }),
};
