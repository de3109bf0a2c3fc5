import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import type { RoomSeries } from './useRoomSeries';

export function SaveSeriesButton({ series }: { series: RoomSeries }): ReactElement {
  const { t } = useTranslation();
  const { preview, weekCount, isSaving, saveSeries } = series;
  const dateCount = preview.data?.filter(({ booking }) => booking).length ?? weekCount;

  return (
    <Button
      label={t('series.submit', { count: dateCount })}
      icon={Check}
      isLoading={isSaving}
      disabled={!preview.data || dateCount === 0}
      onPress={saveSeries}
    />
  );
}
