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
  { name, side }: CraftPosition,
  usedNames: readonly string[],
): CraftPosition {
  const position = { name: incrementName(name), side: OPPOSITE_SIDES[side] };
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
