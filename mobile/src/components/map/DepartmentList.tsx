import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { updateMap } from '@/stores/mapStore';
import type { Schemas } from '@/types/api';

export function DepartmentList({
  departments,
}: {
  departments: Schemas['Department'][];
}): ReactElement | null {
  const { t } = useTranslation();
  if (departments.length === 0) return null;
  return (
    <View className="pt-2">
      <SectionHeader title={t('map.departments')} />
      <ListGroup>
        {departments.map(({ id, name }) => (
          <ListRow
            key={id}
            aria-label={t('map.departmentLabel', { name })}
            icon={Users}
            title={name}
            onPress={() => updateMap({ selectedDepartmentId: id })}
          />
        ))}
      </ListGroup>
    </View>
  );
}
