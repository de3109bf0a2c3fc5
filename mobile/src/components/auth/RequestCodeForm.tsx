import { FormikProvider, useFormik } from 'formik';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRequestCode } from '@/hooks/usePassword';
import { emailSchema } from '@/lib/credentialSchemas';
import { hasErrorCode } from '@/services/apiError';

import { EmailField } from './CredentialFields';

interface RequestCodeFormProps {
  serverUrl: string;
  initialEmail: string;
  onContinue: (email: string, source: 'mail' | 'operator') => void;
}

export function RequestCodeForm({ serverUrl, initialEmail, onContinue }: RequestCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestCode(serverUrl, (email) => onContinue(email, 'mail'));
  const isMailUnavailable = hasErrorCode(requestCode.error, 'mail_unavailable');

  const form = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: object({ email: emailSchema }),
    onSubmit: ({ email }) => requestCode.mutate(email.trim()),
  });

  async function continueWithCode(): Promise<void> {
    const errors = await form.setTouched({ email: true });
    if (!errors?.email) onContinue(form.values.email.trim(), 'operator');
  }

  return (
    <FormikProvider value={form}>
      <Text tone="secondary">{t('password.requestMessage')}</Text>
      <Card className="gap-3 p-5">
        <EmailField returnKeyType="send" onSubmitEditing={() => void form.submitForm()} />
        {isMailUnavailable ? (
          <Notice icon={MailX} tone="occupied" message={t('errors.mail_unavailable')} />
        ) : (
          <Button
            label={t('password.sendCode')}
            isLoading={requestCode.isPending}
            onPress={() => void form.submitForm()}
          />
        )}
        <Button
          variant={isMailUnavailable ? 'primary' : 'secondary'}
          label={t('password.haveCode')}
          onPress={() => void continueWithCode()}
        />
      </Card>
    </FormikProvider>
  );
}
