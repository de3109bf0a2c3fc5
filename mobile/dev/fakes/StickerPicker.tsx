import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

const demoTagCodes = {
  'Fjord (your meeting)': 'demo-fjord',
  'Desk 2.05 (your desk)': 'demo-desk-2-05',
  'Desk 2.06 (free)': 'demo-desk-2-06',
  'Heath (free)': 'demo-heath',
  'Locker 22 (free)': 'demo-locker-22',
};

/** Stands in for the camera preview: a sticker that opens a choice of demo stickers. */
export function StickerPicker({ onSelect }: { onSelect: (payload: string) => void }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');

  function selectPayload(payload: string): void {
    setIsOpen(false);
    onSelect(payload);
  }

  return (
    <View className="absolute inset-0 items-center justify-center pb-20">
      <PressableScale
        aria-label="Simulate a sticker"
        onPress={() => setIsOpen(true)}
        className="rounded-card bg-on-accent p-4"
      >
        <Icon icon={QrCode} tone="scrim" size={100} />
      </PressableScale>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Simulate a sticker">
        <ChipRow isWrapping>
          {Object.entries(demoTagCodes).map(([label, tagCode]) => (
            <Chip key={tagCode} label={label} onPress={() => selectPayload(tagCode)} />
          ))}
        </ChipRow>
        <TextField label="Link or tag code" value={text} onChangeText={setText} autoCapitalize="none" />
        <Button label="Scan this code" onPress={() => selectPayload(text)} />
      </Sheet>
    </View>
  );
}
