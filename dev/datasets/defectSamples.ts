import type { Photo } from '../../src/types/entities';
import type { DEPARTMENT_IDS } from './builders';
import type { DrawingName } from './drawings';

export interface DefectSample {
  title: string;
  notes: string;
  department: keyof typeof DEPARTMENT_IDS;
  drawings: DrawingName[];
  isCritical?: boolean;
  firstPhoto?: Partial<Photo>;
}

export const DEFECT_SAMPLES: readonly DefectSample[] = [
  {
    title: 'Aft hook pivot pin corroded',
    notes:
      'Pitting around the pin. Hook resets fully. Cleaned and greased; spare pin requested from the maker.',
    department: 'Deck',
    drawings: ['hook', 'sheave', 'hatch'],
    firstPhoto: {
      caption: 'Pitting around the pivot pin',
      markup: [
        {
          kind: 'CIRCLE',
          color: 'YELLOW',
          points: [
            { x: 0.34, y: 0.73 },
            { x: 0.59, y: 0.73 },
          ],
        },
        {
          kind: 'ARROW',
          color: 'YELLOW',
          points: [
            { x: 0.82, y: 0.4 },
            { x: 0.61, y: 0.63 },
          ],
        },
      ],
    },
  },
  {
    title: 'Fuel weeping at filter housing',
    notes: 'A few drops after a 5 minute run. Bowl tightened, new seal on order.',
    department: 'Engine',
    drawings: ['filter'],
  },
  {
    title: 'Fall wire dry, broken wires near aft sheave',
    notes: 'Three broken wires within one lay length. Chief Officer informed.',
    department: 'Deck',
    drawings: ['sheave', 'hook'],
    isCritical: true,
  },
  {
    title: 'Hull cracked below fender',
    notes: 'Gelcoat only, about 12 cm. No water in the bilge.',
    department: 'Deck',
    drawings: ['crack', 'tape'],
  },
  {
    title: 'Engine will not start on battery 2',
    notes: 'Starts on battery 1. Negative terminal corroded.',
    department: 'Engine',
    drawings: ['battery'],
  },
  {
    title: 'Side hatch seal perished',
    notes: 'Split on the hinge side. Lets spray in during the hose test.',
    department: 'Deck',
    drawings: ['hatch'],
  },
  {
    title: 'Seat belt buckle seized',
    notes: 'Seat 14, port side. Will not release under load.',
    department: 'Safety',
    drawings: ['buckle'],
  },
  {
    title: 'Reflective tape peeling',
    notes: 'Three strips on the canopy renewed.',
    department: 'Deck',
    drawings: ['tape'],
  },
  {
    title: 'Gearbox slow to engage astern',
    notes: 'Cable adjusted and oil topped up. Tested ahead and astern.',
    department: 'Engine',
    drawings: [],
  },
  {
    title: 'Charger plug corroded',
    notes: 'Plug replaced. Charging at 13.6 V.',
    department: 'Engine',
    drawings: ['battery'],
  },
  {
    title: 'Starting instructions unreadable',
    notes: 'New laminated card fitted at the helm.',
    department: 'Safety',
    drawings: [],
  },
  {
    title: 'Release cable stiff',
    notes: 'Cable lubricated and the hooks tested off load.',
    department: 'Deck',
    drawings: ['hook'],
  },
];
