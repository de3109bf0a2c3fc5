import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useSessionStore } from '@/stores/sessionStore';

import { AddPasskeyForm } from './AddPasskeyForm';

export function AddPasskeyButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { passkeys } = useDeviceServices();
  const serverUrl = useSessionStore((state) => state.session?.serverUrl);
  const authenticator = serverUrl && passkeys.findAuthenticator(serverUrl);
  if (!authenticator) return <Notice tone="occupied" message={t('passkeys.unsupported')} />;

  return (
    <>
      <Button icon={Plus} label={t('passkeys.add')} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('passkeys.add')}>
        <AddPasskeyForm authenticator={authenticator} onAdded={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}
