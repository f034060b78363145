import type { CraftType } from '../types/entities';

export const CRAFT_MARK_SIZE = { width: 96, height: 56 } as const;

export interface MarkPath {
  pathData: string;
  /** The path is stroked with this width, or filled if it is absent. */
  strokeWidth?: number;
  /** Drawn in the background colour, such as a window. */
  isCutout?: boolean;
}

/** The drawings that the screens and the PDF share. */
export const CRAFT_MARKS: Record<CraftType, MarkPath[]> = {
  LIFEBOAT: [
    { pathData: 'M20 20l2.4-9.7A3 3 0 0 1 25.3 8h10.1a3 3 0 0 1 2.7 1.7L43 20z' },
    { pathData: 'M8 33c.6-9 6-15 15-15h45c11 0 18 6 21 15z' },
    { pathData: 'M6 35.5h85C88 45 81 51 70 51H20C12 51 7 45 6 35.5z' },
    { pathData: 'M25.5 11.5h4.5v4.5h-4.5zM32 11.5h3.2l2.1 4.5H32z', isCutout: true },
    { pathData: 'M47 22h8q2 0 2 2v4q0 2-2 2h-8q-2 0-2-2v-4q0-2 2-2z', isCutout: true },
    { pathData: 'M24 26h.1M34 26h.1M67 26h.1M76 27h.1', strokeWidth: 4, isCutout: true },
    {
      pathData: 'M16 39q5.5 6 11 0q5.5 6 11 0q5.5 6 11 0q5.5 6 11 0q5.5 6 11 0q5 5.5 10 0',
      strokeWidth: 1.3,
      isCutout: true,
    },
  ],
  FRC: [
    { pathData: 'M21 32l3-17h6l3 17', strokeWidth: 2.6 },
    { pathData: 'M22.5 12.5h9', strokeWidth: 7 },
    { pathData: 'M46 32l1.5-11h7l7 10z' },
    { pathData: 'M54 20l-3-5', strokeWidth: 2 },
    { pathData: 'M7 25h5q3 0 3 3v4q0 3-3 3v14H5l3-4V35H7q-3 0-3-3v-4q0-3 3-3z' },
    {
      pathData:
        'M19 33h42c11 0 19-2 26-5a4.6 4.6 0 0 1 3.8 8.3C82 40 73 42 61 42H19a4.5 4.5 0 0 1 0-9z',
    },
    { pathData: 'M18 44h43c9 0 16-1 23-3c-5 6-12 10-22 10H20z' },
    {
      pathData: 'M24 36q5 4.5 10 0q5 4.5 10 0q5 4.5 10 0q5 4.5 10 0q5.5 3.5 10-1.2',
      strokeWidth: 1.3,
      isCutout: true,
    },
  ],
};
