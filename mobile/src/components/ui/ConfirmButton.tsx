import { useState, type ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  sheet: Omit<ConfirmSheetProps, 'isOpen' | 'onClose'>;
}

/** A button that asks before it acts. The sheet stays open until the user closes it or the button unmounts. */
export function ConfirmButton({ sheet, ...buttonProps }: ConfirmButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet {...sheet} isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
