import { getDistance } from '@/lib/planGeometry';
import type { Point } from '@/lib/viewport';

const cornerRadius = 7;

/** Returns where the rounding of `corner` meets its edge to `neighbour`. */
function formatTangentPoint(corner: Point, neighbour: Point): string {
  const ratio = Math.min(0.5, cornerRadius / getDistance(corner, neighbour));
  return `${corner.x + (neighbour.x - corner.x) * ratio} ${corner.y + (neighbour.y - corner.y) * ratio}`;
}

/** Returns `outline` as a closed path with rounded corners. */
export function getAreaPath(outline: Point[]): string {
  const corners = outline.map((corner, index) => {
    const previous = outline.at(index - 1) ?? corner;
    const next = outline[(index + 1) % outline.length] ?? corner;
    return `${formatTangentPoint(corner, previous)}Q${corner.x} ${corner.y} ${formatTangentPoint(corner, next)}`;
  });
  return `M${corners.join('L')}z`;
}
