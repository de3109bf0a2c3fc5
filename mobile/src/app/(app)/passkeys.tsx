import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { AddPasskeyButton } from '@/components/security/AddPasskeyButton';
import { PasskeyRow } from '@/components/security/PasskeyRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { usePasskeys } from '@/hooks/usePasskeys';

export default function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const passkeysQuery = usePasskeys();

  return (
    <Screen
      header={<ScreenHeader title={t('passkeys.title')} />}
      footer={passkeysQuery.data && <AddPasskeyButton />}
      onRefresh={passkeysQuery.refetch}
    >
      <QueryView query={passkeysQuery}>
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              title={t('passkeys.emptyTitle')}
              message={t('passkeys.explanation')}
            />
          ) : (
            <>
              <ListGroup className="mt-2">
                {passkeys.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </ListGroup>
              <Notice message={t('passkeys.explanation')} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
