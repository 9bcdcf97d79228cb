import { Alert } from 'react-native';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

/** Asks before something that cannot simply be undone. */
export const confirm = ({ cancelLabel = 'Cancel', ...question }: Question): Promise<boolean> =>
  new Promise((resolve) =>
    Alert.alert(
      question.title,
      question.message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: question.confirmLabel,
          style: question.danger ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    ),
  );

/** The system draws the question on a phone. */
export const ConfirmHost = () => null;
