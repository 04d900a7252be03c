import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../form/TextField';

export function ChildFields({ onDone }: { onDone: () => void }) {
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
        enterKeyHint="next"
        onSubmitEditing={() => yearInput.current?.focus()}
      />
      <TextField
        ref={yearInput}
        name="birthYear"
        label={t('pairing.child.birthYear')}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={onDone}
      />
    </>
  );
}
