import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useFavourites, useSetFavourite } from '@/hooks/useFavourites';
import { playSelectionHaptic } from '@/services/haptics';

export function FavouriteButton({ spaceId }: { spaceId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: favourites = [] } = useFavourites();
  const { mutate, isPending, variables } = useSetFavourite(spaceId);
  const isFavourite = isPending ? variables : favourites.some(({ id }) => id === spaceId);

  function toggleFavourite(): void {
    playSelectionHaptic();
    mutate(!isFavourite);
  }

  return (
    <IconButton
      icon={Star}
      label={t(isFavourite ? 'suggestions.favourite.remove' : 'suggestions.favourite.add')}
      tone={isFavourite ? 'primary' : 'foreground'}
      isFilled={isFavourite}
      onPress={toggleFavourite}
    />
  );
}
