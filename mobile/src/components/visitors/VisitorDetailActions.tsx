import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useIsManager } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useCancelVisitor, useUndoVisitorStatus } from '@/hooks/useVisitorMutations';
import { getNextStatus, getPreviousStatus } from '@/lib/visitorStatus';
import type { Schemas } from '@/types/api';

import { MarkVisitorButton } from './MarkVisitorButton';

interface VisitorProps {
  visitor: Schemas['Visitor'];
}

function CancelVisitButton({ visitor }: VisitorProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useCancelVisitor(visitor.id);
  const messageKey = visitor.invitationStatus === 'sent' ? 'messageWithMail' : 'message';

  return (
    <ConfirmButton
      label={t('visitors.cancel.action')}
      variant="dangerText"
      size="medium"
      sheet={{
        icon: UserX,
        isDestructive: true,
        title: t('visitors.cancel.title'),
        message: t(`visitors.cancel.${messageKey}`, { name: visitor.name }),
        confirmLabel: t('visitors.cancel.confirm'),
        cancelLabel: t('visitors.cancel.keep'),
        isLoading: isPending,
        onConfirm: () => mutate(),
      }}
    />
  );
}

function UndoStatusButton({ visitor }: VisitorProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useUndoVisitorStatus(visitor.id);
  return (
    <Button
      label={t(visitor.status === 'left' ? 'visitors.undoDeparture' : 'visitors.undoArrival')}
      variant="text"
      size="medium"
      isLoading={isPending}
      onPress={() => mutate(getPreviousStatus(visitor.status))}
    />
  );
}

export function VisitorDetailActions({ visitor }: VisitorProps): ReactElement {
  const isManager = useIsManager();
  const nextStatus = getNextStatus(visitor, useNow());
  return (
    <>
      {isManager && nextStatus && <MarkVisitorButton visitor={visitor} status={nextStatus} />}
      {isManager && visitor.arrivedAt !== undefined && <UndoStatusButton visitor={visitor} />}
      {visitor.status === 'expected' && <CancelVisitButton visitor={visitor} />}
    </>
  );
}
