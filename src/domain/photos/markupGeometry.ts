import { MARKUP_OUTLINE_COLOR, MARKUP_PALETTE } from '../../theme/colors';
import type { MarkupKind, Photo } from '../../types/entities';

// Fractions of the image's long edge.
const STROKE_WIDTH_RATIO = 0.011;
const OUTLINE_WIDTH_RATIO = 0.018;
const ARROW_HEAD_RATIO = 0.07;

const ARROW_HEAD_ANGLE = Math.PI / 5;

interface PixelPoint {
  x: number;
  y: number;
}

/** An unfilled SVG path with round caps and joins, for `viewBox="0 0 <width> <height>"`. */
interface MarkupStroke {
  pathData: string;
  color: string;
  width: number;
}

function formatPoint({ x, y }: PixelPoint): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

function buildPolylinePath(points: PixelPoint[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

function buildCirclePath([start, end]: PixelPoint[]): string {
  // SVG enlarges a radius that is too small to span the chord, so each arc is an exact semicircle.
  const arc = 'A1 1 0 0 1 ';
  return `M${formatPoint(start)}${arc}${formatPoint(end)}${arc}${formatPoint(start)}`;
}

function buildArrowPath([tail, tip]: PixelPoint[], longEdgePx: number): string {
  const shaftAngle = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const shaftLength = Math.hypot(tip.x - tail.x, tip.y - tail.y);
  const headLength = Math.min(longEdgePx * ARROW_HEAD_RATIO, shaftLength / 2);
  const [leftCorner, rightCorner] = [ARROW_HEAD_ANGLE, -ARROW_HEAD_ANGLE].map(angle => ({
    x: tip.x - headLength * Math.cos(shaftAngle + angle),
    y: tip.y - headLength * Math.sin(shaftAngle + angle),
  }));
  return buildPolylinePath([tail, tip]) + buildPolylinePath([leftCorner, tip, rightCorner]);
}

const PATH_BUILDERS: Record<MarkupKind, (points: PixelPoint[], longEdgePx: number) => string> = {
  ARROW: buildArrowPath,
  CIRCLE: buildCirclePath,
  FREEHAND: buildPolylinePath,
};

/** Returns a dark outline and a coloured stroke for each shape, in painting order. */
export function buildMarkupStrokes({
  markup,
  width,
  height,
}: Pick<Photo, 'markup' | 'width' | 'height'>): MarkupStroke[] {
  const longEdgePx = Math.max(width, height);
  return markup.flatMap(shape => {
    const points = shape.points.map(point => ({ x: point.x * width, y: point.y * height }));
    const pathData = PATH_BUILDERS[shape.kind](points, longEdgePx);
    return [
      { pathData, color: MARKUP_OUTLINE_COLOR, width: Math.ceil(longEdgePx * OUTLINE_WIDTH_RATIO) },
      {
        pathData,
        color: MARKUP_PALETTE[shape.color],
        width: Math.ceil(longEdgePx * STROKE_WIDTH_RATIO),
      },
    ];
  });
}
