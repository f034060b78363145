import type { MarkupPoint } from '../../types/entities';

export const SIGNERS = ['INSPECTOR', 'MASTER'] as const;
export type Signer = (typeof SIGNERS)[number];

/** The strokes of a finger. Points are fractions of the pad, which has the shape of `SIGNATURE_SIZE`. */
export type Signature = MarkupPoint[][];

/** They belong to one report and are never stored. */
export type Signatures = Partial<Record<Signer, Signature>>;

export const SIGNATURE_SIZE = { width: 600, height: 300 };
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;
export const SIGNATURE_STROKE_WIDTH = 5;

function formatPoint({ x, y }: MarkupPoint): string {
  return `${Math.round(x * SIGNATURE_SIZE.width)} ${Math.round(y * SIGNATURE_SIZE.height)}`;
}

/** Each stroke repeats its first point, so that a single touch draws a dot. */
export function buildSignaturePath(signature: Signature): string {
  return signature
    .map(stroke => `M${formatPoint(stroke[0])}L${stroke.map(formatPoint).join(' ')}`)
    .join('');
}
