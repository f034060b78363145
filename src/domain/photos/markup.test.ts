import { extendShape, isShapeVisible, markupSchema, toMarkupPoint } from './markup';

const start = { x: 0.1, y: 0.1 };
const end = { x: 0.5, y: 0.5 };

it('clamps a touch outside the image to its edge', () => {
  expect(toMarkupPoint(-20, 450, { width: 400, height: 300 })).toEqual({ x: 0, y: 1 });
});

it('keeps only the ends of an arrow', () => {
  expect(extendShape({ kind: 'ARROW', points: [start, { x: 0.3, y: 0.2 }] }, end).points).toEqual([
    start,
    end,
  ]);
});

it('stops a freehand stroke at the length that a backup accepts', () => {
  const shape = { kind: 'FREEHAND', color: 'YELLOW', points: Array(500).fill(start) };

  expect(markupSchema.safeParse([extendShape(shape, end)]).success).toBe(true);
});

it('treats a tap as no shape', () => {
  expect(isShapeVisible({ points: [start, start] })).toBe(false);
});
