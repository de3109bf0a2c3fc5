import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { usePasskeySignIn } from '@/hooks/usePasskeys';
import type { Authenticator } from '@/services/device/passkeys';

interface PasskeySignInButtonProps {
  serverUrl: string;
  authenticator: Authenticator;
}

export function PasskeySignInButton({ serverUrl, authenticator }: PasskeySignInButtonProps): ReactElement {
  const { t } = useTranslation();
  const signIn = usePasskeySignIn(serverUrl, authenticator);
  return (
    <Button
      variant="secondary"
      icon={KeyRound}
      label={t('passkeys.signIn')}
      isLoading={signIn.isPending}
      onPress={() => signIn.mutate()}
    />
  );
}
