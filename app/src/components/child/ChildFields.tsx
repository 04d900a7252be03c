import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../form/TextField';

/** `onDone` takes the place of sending the form, from the last field's return key. */
export function ChildFields({ onDone }: { onDone?: () => void }) {
  const { t } = useTranslation();
  const yearInput = useRef<TextInput>(null);
  return (
    <>
      <TextField
        name="childName"
        label={t('pairing.child.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        next={yearInput}
      />
      <TextField
        ref={yearInput}
        name="birthYear"
        label={t('pairing.child.birthYear')}
        inputMode="numeric"
        autoComplete="off"
        next="submit"
        {...(onDone && { onSubmitEditing: onDone })}
      />
    </>
  );
}
