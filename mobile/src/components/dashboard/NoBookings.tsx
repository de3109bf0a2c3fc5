import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { useBookingShortcuts, useLockersShortcut, useWeekPlanShortcut } from './useBookingShortcuts';

export function NoBookings(): ReactElement {
  const { t } = useTranslation();
  const shortcuts = useBookingShortcuts();
  const weekPlanShortcut = useWeekPlanShortcut();
  const lockersShortcut = useLockersShortcut();
  return (
    <EmptyState title={t('dashboard.emptyTitle')} message={t('dashboard.emptyMessage')}>
      <View className="flex-row flex-wrap gap-2.5">
        {shortcuts.map((shortcut, index) => (
          <Button
            key={shortcut.label}
            {...shortcut}
            variant={index === 0 ? 'primary' : 'secondary'}
            className="grow"
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center">
        {weekPlanShortcut && <Button {...weekPlanShortcut} variant="text" size="medium" />}
        {lockersShortcut && <Button {...lockersShortcut} variant="text" size="medium" />}
      </View>
    </EmptyState>
  );
}
