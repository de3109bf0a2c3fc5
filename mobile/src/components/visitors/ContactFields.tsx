import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { maxEmailLength, maxTextLength } from '@/lib/text';

/** The fields of `ContactFormValues`. Autofill is off, because it would offer the user's own details. */
export function ContactFields({ hasEmail = true }: { hasEmail?: boolean }): ReactElement {
  const { t } = useTranslation();
  const companyRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const sharedProps = { autoComplete: 'off', autoCorrect: false, maxLength: maxTextLength } as const;

  return (
    <>
      <FormTextField
        {...sharedProps}
        name="name"
        label={t('visitors.form.name')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => companyRef.current?.focus()}
      />
      <FormTextField
        {...sharedProps}
        ref={companyRef}
        name="company"
        label={t('visitors.form.company')}
        autoCapitalize="words"
        returnKeyType={hasEmail ? 'next' : 'done'}
        submitBehavior={hasEmail ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => emailRef.current?.focus()}
      />
      {hasEmail && (
        <FormTextField
          {...sharedProps}
          ref={emailRef}
          name="email"
          label={t('visitors.form.email')}
          inputMode="email"
          autoCapitalize="none"
          maxLength={maxEmailLength}
          returnKeyType="done"
        />
      )}
    </>
  );
}
