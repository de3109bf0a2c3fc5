import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/components/ui/OptionSheet';

export type CancelScope = 'single' | 'following';

interface CancelScopeChoiceProps {
  value: CancelScope;
  onSelect: (scope: CancelScope) => void;
}

const scopes: CancelScope[] = ['single', 'following'];

export function CancelScopeChoice(props: CancelScopeChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionList {...props} options={scopes.map((value) => ({ value, label: t(`series.cancel.${value}`) }))} />
  );
}
