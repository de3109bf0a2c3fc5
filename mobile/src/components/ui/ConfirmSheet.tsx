import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';

export interface ConfirmSheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
  message?: string;
  icon?: LucideIcon;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmSheet({
  onConfirm,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      subtitle={message}
      leading={icon && <IconTile icon={icon} tone={isDestructive ? 'booked' : 'primary'} />}
    >
      {children}
      <Button
        className="mt-2"
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
