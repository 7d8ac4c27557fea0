import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { THUMBNAIL_SIZE, type RouteThumbnail } from '../../domain/route';
import { radius, useTheme } from '../../theme';

interface RouteThumbnailImageProps {
  thumbnail: RouteThumbnail;
  size: number;
}

const MARGIN = 24;
const VIEW_BOX_SIZE = THUMBNAIL_SIZE + 2 * MARGIN;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;

export function RouteThumbnailImage({ thumbnail, size }: RouteThumbnailImageProps): ReactElement {
  const { graphic, text, tint } = useTheme().tones.self;
  const start = thumbnail.at(0)?.at(0);
  const end = thumbnail.at(-1)?.at(-1);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tint }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path
          d={thumbnail.map((segment) => `M${segment.join(' ')}`).join('')}
          fill="none"
          stroke={graphic}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {start && (
          <Circle cx={start[0]} cy={start[1]} r={7} fill={tint} stroke={graphic} strokeWidth={5} />
        )}
        {end && <Circle cx={end[0]} cy={end[1]} r={9} fill={text} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.row },
});
