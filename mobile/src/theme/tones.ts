import type { ColorName } from './colors';

/** Pairs of a foreground colour and the tint that it is legible on. */
export const tones = {
  primary: { color: 'primary', backgroundClass: 'bg-primary-tint' },
  neutral: { color: 'secondary', backgroundClass: 'bg-input' },
  free: { color: 'free', backgroundClass: 'bg-free-tint' },
  booked: { color: 'booked', backgroundClass: 'bg-booked-tint' },
  occupied: { color: 'occupied', backgroundClass: 'bg-occupied-tint' },
  mine: { color: 'mine', backgroundClass: 'bg-mine-tint' },
  onAccent: { color: 'on-accent', backgroundClass: 'bg-accent-shade' },
} satisfies Record<string, { color: ColorName; backgroundClass: string }>;

export type Tone = keyof typeof tones;
