import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { statusStyles } from '@/components/space/statusStyles';
import type { MarkerBatch } from '@/lib/planLayout';
import type { ThemeColors } from '@/theme/colors';

import { getMarkerGlyphPath, getMarkerShapePath } from './markerPaths';

export function Markers({ batch, colors }: { batch: MarkerBatch; colors: ThemeColors }): ReactElement {
  const { marker, glyph } = statusStyles[batch.status];
  const glyphPath = getMarkerGlyphPath(batch);
  return (
    <G>
      <Path d={getMarkerShapePath(batch)} fill={colors[marker]} />
      {glyphPath ? (
        <Path
          d={glyphPath}
          fill="none"
          stroke={colors[glyph]}
          strokeWidth={Math.max(1, batch.radius * 0.15)}
          strokeLinecap="round"
        />
      ) : null}
    </G>
  );
}
