import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: Props) {
  return (
    <View style={styles.field}>
      {!!label && <AppText variant="label">{label}</AppText>}
      {children}
      {!!error && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="detail"
          color="danger"
        >
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="detail" color="textSoft">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
