import type { Craft, CraftSide, Instant } from '../../types/entities';
import { listVesselNames } from '../craft/vessels';
import { toFileNameSegment } from '../text/fileNames';
import { sortByName } from '../text/names';
import { toLocalDateTime } from '../time/localTime';

/** With the vessel segment, at 3 bytes a character, the name stays within the limit of 255 bytes. */
const MAX_CRAFT_SEGMENT_LENGTH = 30;

const SIDE_SEGMENTS: Record<CraftSide, string> = {
  PORT: 'Port',
  STBD: 'Starboard',
  AFT: 'Aft',
  OTHER: 'Other',
};

interface ArchiveContent {
  exportedCraft: readonly Craft[];
  omittedCraft: readonly Craft[];
  defaultVessel: string;
  filesSince: Instant | null;
  exportedAt: Instant;
  timeZone: string;
}

/** Names the side if the export is all of one side, and otherwise the exported craft. */
function getCraftSegment({ exportedCraft, omittedCraft }: ArchiveContent): string {
  const side = exportedCraft[0]?.side;
  const isOnSide = (craft: Craft): boolean => craft.side === side;
  const craftNames = sortByName(exportedCraft).map(craft => craft.name);
  return side && exportedCraft.every(isOnSide) && !omittedCraft.some(isOnSide)
    ? SIDE_SEGMENTS[side]
    : toFileNameSegment(craftNames.join(' '), MAX_CRAFT_SEGMENT_LENGTH);
}

/** Returns `lbreport-<vessel>-<yyyymmdd-hhmm>.zip`. `<vessel>` also tells what part it holds. */
export function getArchiveName(content: ArchiveContent): string {
  const { exportedCraft, omittedCraft, defaultVessel, filesSince, exportedAt, timeZone } = content;
  const segments = [
    'lbreport',
    toFileNameSegment(listVesselNames(exportedCraft).join(' ') || defaultVessel),
    omittedCraft.length > 0 && getCraftSegment(content),
    filesSince && 'recent',
    toLocalDateTime(exportedAt, timeZone).replace(/[-:]/g, '').replace('T', '-'),
  ];
  return `${segments.filter(Boolean).join('-')}.zip`;
}
