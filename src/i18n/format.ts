import type { Craft } from '../types/entities';
import { groupBy } from '../utils/collections';
import { t } from './i18n';

const MAX_NAMED_CRAFT_COUNT = 3;

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * 1024;
const GIGABYTE = MEGABYTE * 1024;

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins `parts` as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(parts: readonly string[]): string {
  if (parts.length < 2) {
    return parts.join('');
  }
  return t('common.list', {
    items: parts.slice(0, -1).join(', '),
    lastItem: parts[parts.length - 1],
  });
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= GIGABYTE) {
    return t('common.gigabytes', { size: (sizeBytes / GIGABYTE).toFixed(1) });
  }
  if (sizeBytes >= 1000 * KILOBYTE) {
    return t('common.megabytes', {
      size: (sizeBytes / MEGABYTE).toFixed(sizeBytes < 10 * MEGABYTE ? 1 : 0),
    });
  }
  return t('common.kilobytes', { size: String(Math.ceil(sizeBytes / KILOBYTE)) });
}

/** Returns text such as "Lifeboat · Starboard · 32 persons". */
export function describeCraft({ type, side, personCapacity }: Craft): string {
  return joinDetails([
    t(`craft.types.${type}`),
    t(`craft.sides.${side}`),
    personCapacity !== null && t('craft.personCount', { count: personCapacity }),
  ]);
}

function getCraftLabel(craft: Craft, namesakes: readonly Craft[]): string {
  return joinDetails([
    craft.name,
    namesakes.some(other => other.side !== craft.side) && t(`craft.sides.${craft.side}`),
    namesakes.some(other => other.type !== craft.type) && t(`craft.types.${craft.type}`),
    namesakes.some(other => other.vesselName !== craft.vesselName) && craft.vesselName,
  ]);
}

/** Maps each craft id, in order, to the craft's name and the fields that disambiguate it. */
export function getCraftLabels(craftList: readonly Craft[]): Map<string, string> {
  const craftByName = groupBy(craftList, craft => craft.name);
  return new Map(
    craftList.map(craft => [craft.id, getCraftLabel(craft, craftByName.get(craft.name) ?? [])]),
  );
}

/** Names a few craft, and counts more. */
export function summarizeCraftLabels(labels: readonly string[]): string {
  return labels.length > MAX_NAMED_CRAFT_COUNT
    ? t('common.craftCount', { count: labels.length })
    : formatList(labels);
}
