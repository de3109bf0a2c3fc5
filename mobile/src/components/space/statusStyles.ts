import type { SpaceStatus } from '@/lib/spaceStatus';
import type { ColorName } from '@/theme/colors';
import type { Tone } from '@/theme/tones';

interface StatusStyle {
  tone: Tone;
  tint: ColorName;
  marker: ColorName;
  glyph: ColorName;
}

export const statusStyles: Record<SpaceStatus, StatusStyle> = {
  free: { tone: 'free', tint: 'free-tint', marker: 'marker-free', glyph: 'on-accent' },
  booked: { tone: 'booked', tint: 'booked-tint', marker: 'marker-booked', glyph: 'on-accent' },
  occupied: { tone: 'occupied', tint: 'occupied-tint', marker: 'marker-occupied', glyph: 'scrim' },
  mine: { tone: 'mine', tint: 'mine-tint', marker: 'marker-mine', glyph: 'on-accent' },
  unbookable: { tone: 'neutral', tint: 'input', marker: 'outline', glyph: 'on-accent' },
  unknown: { tone: 'neutral', tint: 'input', marker: 'border', glyph: 'on-accent' },
};
