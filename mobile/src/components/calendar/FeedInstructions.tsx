import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsSection } from '@/components/settings/SettingsSection';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';

const providers = ['outlook', 'google', 'apple'] as const;

export function FeedInstructions(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SettingsSection title={t('calendar.instructions.title')}>
        {providers.map((provider) => (
          <ListRow
            key={provider}
            title={t(`calendar.instructions.${provider}.name`)}
            subtitle={t(`calendar.instructions.${provider}.steps`)}
          />
        ))}
      </SettingsSection>
      <Notice message={t('calendar.instructions.delay')} />
    </>
  );
}
