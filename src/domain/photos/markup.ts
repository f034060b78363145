import { z } from 'zod';
import {
  MARKUP_COLORS,
  MARKUP_KINDS,
  type MarkupPoint,
  type MarkupShape,
} from '../../types/entities';
import type { Size } from '../../types/geometry';

export const MAX_SHAPE_COUNT = 50;
const MAX_POINT_COUNT = 500;

// Distances are fractions of the image's size.
const MIN_POINT_DISTANCE = 0.006;
const MIN_SHAPE_EXTENT = 0.02;

const fractionSchema = z.number().min(0).max(1);

export const markupSchema: z.ZodType<MarkupShape[]> = z
  .array(
    z.object({
      kind: z.enum(MARKUP_KINDS),
      color: z.enum(MARKUP_COLORS),
      points: z
        .array(z.object({ x: fractionSchema, y: fractionSchema }))
        .min(2)
        .max(MAX_POINT_COUNT),
    }),
  )
  .max(MAX_SHAPE_COUNT);

function toFraction(offset: number, length: number): number {
  return Number(Math.min(1, Math.max(0, offset / length)).toFixed(4));
}

/** Converts a position on an image that is displayed at `size`, and clamps it to the image. */
export function toMarkupPoint(x: number, y: number, size: Size): MarkupPoint {
  return { x: toFraction(x, size.width), y: toFraction(y, size.height) };
}

function getDistance(first: MarkupPoint, second: MarkupPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns `shape` extended to the touch position `point`. */
export function extendShape(shape: MarkupShape, point: MarkupPoint): MarkupShape {
  const { kind, points } = shape;
  if (kind !== 'FREEHAND') {
    return { ...shape, points: [points[0], point] };
  }
  const isRedundant = getDistance(points[points.length - 1], point) < MIN_POINT_DISTANCE;
  return isRedundant || points.length === MAX_POINT_COUNT
    ? shape
    : { ...shape, points: [...points, point] };
}

/** False for a shape smaller than `MIN_SHAPE_EXTENT`, as an accidental tap creates. */
export function isShapeVisible({ points }: MarkupShape): boolean {
  return points.some(point => getDistance(points[0], point) >= MIN_SHAPE_EXTENT);
}
