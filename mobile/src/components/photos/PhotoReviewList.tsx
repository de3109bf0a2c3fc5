import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useContentBottomInset } from '@/components/navigation/useContentBottomInset';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useRecentPhotos } from '@/hooks/usePhotos';

import { PhotoReviewCard } from './PhotoReviewCard';

const skeleton = [0, 1].map((index) => <Skeleton key={index} className="h-64 rounded-card" />);

/** For managers: the organisation's photos, newest first. */
export function PhotoReviewList(): ReactElement {
  const { t } = useTranslation();
  const query = useRecentPhotos();
  const refreshControl = useRefreshControl(query.refetch);
  const bottomInset = useContentBottomInset();

  return (
    <FlatList
      data={query.data}
      keyExtractor={({ photo }) => photo.id}
      renderItem={({ item }) => <PhotoReviewCard recentPhoto={item} />}
      initialNumToRender={4}
      windowSize={5}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
      refreshControl={refreshControl}
      contentContainerStyle={{ gap: 12, paddingHorizontal: 20, paddingBottom: bottomInset }}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => (
            <EmptyState
              icon={Images}
              title={t('photos.review.emptyTitle')}
              message={t('photos.review.emptyMessage')}
            />
          )}
        </QueryView>
      }
    />
  );
}
