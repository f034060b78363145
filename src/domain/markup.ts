import { z } from 'zod';
import { MARKUP_COLORS, MARKUP_KINDS, type MarkupShape } from '../types/entities';

export const MAX_SHAPE_COUNT = 50;
export const MAX_POINT_COUNT = 500;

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
