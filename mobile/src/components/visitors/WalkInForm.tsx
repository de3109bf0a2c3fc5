import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigation/navigateBack';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useDiscardGuard } from '@/components/navigation/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useRegisterWalkIn } from '@/hooks/useVisitorMutations';
import { toContactFormValues, walkInSchema, type WalkInFormValues } from '@/lib/visitorForm';
import type { Schemas } from '@/types/api';

import { ContactFields } from './ContactFields';
import { HostField } from './HostField';

export function WalkInForm({ building }: { building: Schemas['Building'] }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useRegisterWalkIn(building.id);
  const form = useFormik<WalkInFormValues>({
    initialValues: { ...toContactFormValues({}), hostSearchText: '' },
    validationSchema: walkInSchema,
    onSubmit: registerWalkIn,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty);

  function registerWalkIn({ name, company, host }: WalkInFormValues): void {
    mutate({ name, company, hostId: host?.id }, { onSuccess: leaveScreen });
  }

  function leaveScreen(): void {
    allowLeaving();
    navigateBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('visitors.walkIn.title')} />}
      footer={
        <Button
          label={t('visitors.walkIn.submit')}
          isLoading={isPending}
          onPress={() => void form.submitForm()}
        />
      }
    >
      <Text variant="caption">{building.name}</Text>
      <FormikProvider value={form}>
        <Card className="gap-3 p-4">
          <ContactFields hasEmail={false} />
        </Card>
        <HostField />
      </FormikProvider>
      {discardSheet}
    </Screen>
  );
}
