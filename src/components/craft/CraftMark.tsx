import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { CRAFT_MARK_SIZE, CRAFT_MARKS } from '../../assets/craftMarks';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/ThemeProvider';
import type { CraftType } from '../../types/entities';

interface CraftMarkPathsProps {
  type: CraftType;
  /** The colour behind the mark, in which its windows are drawn. */
  background: ColorName;
}

/** The paths of a mark, for use inside a larger drawing. */
export function CraftMarkPaths({ type, background }: CraftMarkPathsProps): ReactNode {
  const colors = useColors();
  return CRAFT_MARKS[type].map(({ pathData, strokeWidth, isCutout }) => {
    const color = isCutout ? colors[background] : colors.mark;
    return strokeWidth ? (
      <Path
        key={pathData}
        d={pathData}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ) : (
      <Path key={pathData} d={pathData} fill={color} />
    );
  });
}

export function CraftMark({
  width,
  ...pathProps
}: CraftMarkPathsProps & { width: number }): ReactNode {
  const height = (width * CRAFT_MARK_SIZE.height) / CRAFT_MARK_SIZE.width;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${CRAFT_MARK_SIZE.width} ${CRAFT_MARK_SIZE.height}`}
    >
      <CraftMarkPaths {...pathProps} />
    </Svg>
  );
}
