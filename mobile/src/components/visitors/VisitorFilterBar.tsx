import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SearchField } from '@/components/ui/SearchField';
import { useIsSmallScreen } from '@/components/ui/useIsSmallScreen';
import { visitorStatuses, type VisitorFilters } from '@/lib/visitorList';

const scopes = ['building', 'own'] as const;
export type VisitorScope = (typeof scopes)[number];

interface VisitorFilterBarProps {
  scope: VisitorScope;
  onScopeChange: (scope: VisitorScope) => void;
  filters: VisitorFilters;
  onFiltersChange: (filters: VisitorFilters) => void;
}

export function VisitorFilterBar({
  scope,
  onScopeChange,
  filters,
  onFiltersChange,
}: VisitorFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'scope' | 'status'>();
  const isSmallScreen = useIsSmallScreen();
  const { status, searchText } = filters;
  const isSearching = searchText !== undefined;

  function toggleSearch(): void {
    onFiltersChange({ status, searchText: isSearching ? undefined : '' });
  }

  return (
    <>
      <ChipRow isWrapping>
        <Chip
          label={t(`visitors.scope.${scope}`)}
          isSelected
          hasChevron
          onPress={() => setOpenSheet('scope')}
        />
        <Chip
          label={t(status ? `visitors.status.${status}` : 'visitors.filter.statusTitle')}
          isSelected={status !== undefined}
          icon={isSmallScreen ? ListFilter : undefined}
          isLabelHidden={isSmallScreen}
          hasChevron={!isSmallScreen}
          onPress={() => setOpenSheet('status')}
        />
        <Chip
          label={t('visitors.filter.search')}
          icon={Search}
          isLabelHidden
          isSelected={isSearching}
          onPress={toggleSearch}
        />
      </ChipRow>
      {isSearching && (
        <SearchField
          autoFocus
          label={t('visitors.filter.searchLabel')}
          value={searchText}
          onChangeText={(text) => onFiltersChange({ status, searchText: text })}
        />
      )}
      <OptionSheet
        isOpen={openSheet === 'scope'}
        onClose={() => setOpenSheet(undefined)}
        title={t('visitors.filter.scopeTitle')}
        options={scopes.map((value) => ({
          value,
          label: t(`visitors.scope.${value}`),
          description: t(`visitors.scopeHint.${value}`),
        }))}
        value={scope}
        onSelect={onScopeChange}
      />
      <OptionSheet
        isOpen={openSheet === 'status'}
        onClose={() => setOpenSheet(undefined)}
        title={t('visitors.filter.statusTitle')}
        options={[undefined, ...visitorStatuses].map((value) => ({
          value,
          label: t(value ? `visitors.status.${value}` : 'visitors.filter.anyStatus'),
        }))}
        value={status}
        onSelect={(value) => onFiltersChange({ status: value, searchText })}
      />
    </>
  );
}
