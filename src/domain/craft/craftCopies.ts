import type { Craft, CraftSide } from '../../types/entities';
import { isNameInUse } from '../text/names';
import { MAX_CRAFT_NAME_LENGTH } from './craftForm';

type CraftPosition = Pick<Craft, 'name' | 'side'>;

const OPPOSITE_SIDES: Record<CraftSide, CraftSide> = {
  PORT: 'STBD',
  STBD: 'PORT',
  AFT: 'AFT',
  OTHER: 'OTHER',
};

/** Replaces the side in a name such as "LB1 Port", which would otherwise contradict the copy's. */
function swapSideWord({ name, side }: CraftPosition): string {
  if (side === 'PORT') {
    return name.replace(/\bport\b/i, 'Stbd');
  }
  return side === 'STBD' ? name.replace(/\b(starboard|stbd)\b/i, 'Port') : name;
}

/** Increments the last number in `name`, or appends one, and shortens the text to stay in the limit. */
function incrementName(name: string): string {
  const [, prefix, digits, suffix] = /^(.*?)(\d{1,9})(\D*)$/.exec(name) ?? [
    '',
    `${name} `,
    '1',
    '',
  ];
  const number = String(Number(digits) + 1).padStart(digits.length, '0');
  const keptPrefix = prefix.slice(0, MAX_CRAFT_NAME_LENGTH - number.length);
  const excessLength = Math.max(
    0,
    keptPrefix.length + number.length + suffix.length - MAX_CRAFT_NAME_LENGTH,
  );
  return (keptPrefix + number + suffix.slice(0, suffix.length - excessLength)).trimEnd();
}

/** Returns the next unused name. The side alternates with the number, also across a used name. */
export function getNextPosition(
  previous: CraftPosition,
  usedNames: readonly string[],
): CraftPosition {
  const position = {
    name: incrementName(swapSideWord(previous)),
    side: OPPOSITE_SIDES[previous.side],
  };
  return isNameInUse(position.name, usedNames) ? getNextPosition(position, usedNames) : position;
}

/** Returns `firstCopy` and the copies that are numbered on from it, `copyCount` in all. */
export function listCopies<Copy extends CraftPosition>(
  firstCopy: Copy,
  copyCount: number,
  usedNames: readonly string[],
): Copy[] {
  const copies = [firstCopy];
  while (copies.length < copyCount) {
    copies.push({ ...firstCopy, ...getNextPosition(copies[copies.length - 1], usedNames) });
  }
  return copies;
}
