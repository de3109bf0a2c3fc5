import type { MarkerBatch } from '@/lib/planLayout';
import type { SpaceStatus } from '@/lib/spaceStatus';
import type { Point } from '@/lib/viewport';

/** Path commands relative to a marker's centre. Numbers in `${}` are multiples of its radius. */
type RelativePath = (radius: number) => string;

function defineRelativePath(commands: TemplateStringsArray, ...lengths: number[]): RelativePath {
  return (radius) => String.raw(commands, ...lengths.map((length) => (length * radius).toFixed(2)));
}

const circle = defineRelativePath`m${-1} 0a${1} ${1} 0 1 0 ${2} 0a${1} ${1} 0 1 0 ${-2} 0z`;

const roundedSquare = defineRelativePath`m${-0.5} ${-0.9}h${1}q${0.4} 0 ${0.4} ${0.4}v${1}q0 ${0.4} ${-0.4} ${0.4}
  h${-1}q${-0.4} 0 ${-0.4} ${-0.4}v${-1}q0 ${-0.4} ${0.4} ${-0.4}z`;

const cross = defineRelativePath`m${-0.3} ${-0.3}l${0.6} ${0.6}m0 ${-0.6}l${-0.6} ${0.6}`;

const signal = defineRelativePath`m0 ${-0.04}v${0.08}m${-0.32} ${-0.36}a${0.45} ${0.45} 0 0 0 0 ${0.64}
  m${0.64} 0a${0.45} ${0.45} 0 0 0 0 ${-0.64}`;

const person = defineRelativePath`m${-0.23} ${-0.2}a${0.23} ${0.23} 0 1 0 ${0.46} 0a${0.23} ${0.23} 0 1 0 ${-0.46} 0
  m${-0.15} ${0.64}a${0.38} ${0.38} 0 0 1 ${0.76} 0`;

const dash = defineRelativePath`m${-0.35} 0h${0.7}`;

const glyphs: Partial<Record<SpaceStatus, RelativePath>> = {
  booked: cross,
  occupied: signal,
  mine: person,
  unbookable: dash,
};

function repeatPath(relativePath: string, centers: Point[]): string {
  return centers.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}${relativePath}`).join('');
}

export function getMarkerShapePath({ type, radius, centers }: MarkerBatch): string {
  return repeatPath((type === 'locker' ? roundedSquare : circle)(radius), centers);
}

export function getMarkerGlyphPath({ status, radius, centers }: MarkerBatch): string | undefined {
  const glyph = glyphs[status];
  return glyph && repeatPath(glyph(radius), centers);
}
