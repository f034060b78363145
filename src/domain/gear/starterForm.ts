import { z } from 'zod';
import type { Craft } from '../../types/entities';
import { MAX_PERSON_CAPACITY } from '../craft/craftForm';
import { attachMessage, buildIntegerSchema, craftIdsSchema } from '../text/validation';

const capacitySchema = buildIntegerSchema(1, MAX_PERSON_CAPACITY);

export const starterFormSchema = z
  .object({
    craftIds: craftIdsSchema,
    /** One entry for each craft of the vessel. Only those of the selected craft are validated. */
    capacities: z.array(z.object({ craftId: z.string(), text: z.string() })),
    excludedNames: z.array(z.string()),
  })
  .superRefine(({ craftIds, capacities }, context) => {
    capacities.forEach(({ craftId, text }, index) => {
      if (craftIds.includes(craftId) && !capacitySchema.safeParse(text).success) {
        context.addIssue({
          code: 'custom',
          path: ['capacities', index, 'text'],
          ...attachMessage('validation.integer', { min: 1, max: MAX_PERSON_CAPACITY }),
        });
      }
    });
  });

export type StarterFormValues = z.infer<typeof starterFormSchema>;

/** Returns the selected craft with the capacities of the form. An invalid capacity becomes null. */
export function getSelectedCraft(
  craftList: readonly Craft[],
  { craftIds, capacities }: Omit<StarterFormValues, 'excludedNames'>,
): Craft[] {
  return craftList
    .map((craft, index) => ({
      ...craft,
      personCapacity: capacitySchema.safeParse(capacities[index].text).data ?? null,
    }))
    .filter(craft => craftIds.includes(craft.id));
}

/** Gives each empty capacity the text of the nearest earlier craft of the same type. */
export function fillEmptyCapacities(
  craftList: readonly Craft[],
  capacities: StarterFormValues['capacities'],
): StarterFormValues['capacities'] {
  const lastTextByType = new Map<Craft['type'], string>();
  return capacities.map(({ craftId, text }, index) => {
    const { type } = craftList[index];
    const filledText = text || (lastTextByType.get(type) ?? '');
    lastTextByType.set(type, filledText);
    return { craftId, text: filledText };
  });
}
