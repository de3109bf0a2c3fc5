import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useMarkVisitor } from '@/hooks/useVisitorMutations';
import type { Schemas } from '@/types/api';

interface MarkVisitorButtonProps extends Pick<ButtonProps, 'className' | 'size' | 'variant'> {
  visitor: Schemas['Visitor'];
  status: 'arrived' | 'left';
}

export function MarkVisitorButton({ visitor, status, ...buttonProps }: MarkVisitorButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMarkVisitor(visitor.id);
  const label = t(`visitors.mark.${status}`);
  return (
    <Button
      {...buttonProps}
      label={label}
      accessibilityLabel={`${label}: ${visitor.name}`}
      disabled={isPending}
      onPress={() => mutate(status)}
    />
  );
}
