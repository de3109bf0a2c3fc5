import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { useResolveScan } from '@/hooks/useResolveScan';
import { endScan } from '@/stores/scanStore';
import type { Schemas } from '@/types/api';

import { CheckedIn } from './CheckedIn';
import { ConfirmCheckOut } from './ConfirmCheckOut';
import { EarlyStartOffer } from './EarlyStartOffer';
import { InstantBookingOffer } from './InstantBookingOffer';
import { ScanError } from './ScanError';
import { SpaceUnavailable } from './SpaceUnavailable';

function ScanSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="items-center gap-3 pb-12">
      <Skeleton className="h-16 w-16 rounded-full" />
      <Skeleton className="h-6 w-1/2 rounded-full" />
      <Skeleton className="h-4 w-3/4 rounded-full" />
      <Skeleton className="mt-2 h-[52px] w-full rounded-full" />
    </View>
  );
}

function ScanOutcome({
  result,
  onStale,
}: {
  result: Schemas['ScanResult'];
  onStale: () => void;
}): ReactElement {
  const { outcome, booking, offer } = result;
  if (outcome === 'checkIn' && booking) return <CheckedIn booking={booking} />;
  if (outcome === 'checkOut' && booking) return <ConfirmCheckOut booking={booking} onStale={onStale} />;
  if (outcome === 'startEarly' && booking && offer) {
    return <EarlyStartOffer {...result} booking={booking} offer={offer} onStale={onStale} />;
  }
  if (outcome === 'instantBooking' && offer) {
    return <InstantBookingOffer {...result} offer={offer} onStale={onStale} />;
  }
  return <SpaceUnavailable {...result} />;
}

/** Resolves `payload` when it mounts, and shows the next step. */
export function ScanSheet({ payload }: { payload: string }): ReactElement {
  const { mutate: resolveScan, data: result, error } = useResolveScan();

  useEffect(() => resolveScan(payload), [payload, resolveScan]);

  return (
    <Sheet isOpen onClose={endScan}>
      {result && <ScanOutcome result={result} onStale={() => resolveScan(payload)} />}
      {error && <ScanError error={error} onRetry={() => resolveScan(payload)} />}
      {!result && !error && <ScanSkeleton />}
    </Sheet>
  );
}
