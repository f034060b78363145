import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/feedback/ConfirmProvider';
import { listCopies } from '../../domain/craft/craftCopies';
import type { CraftFormOutput, CraftInput } from '../../domain/craft/craftForm';
import { getVesselKey, getVesselSpelling, listVesselCraftNames } from '../../domain/craft/vessels';
import { planCapacityChange, type RequiredQtyChange } from '../../domain/gear/gearPlans';
import {
  useCopyCraft,
  useCreateCraft,
  useUpdateCraft,
  type CraftFormData,
} from '../../hooks/useCraft';
import type { FormScreen } from '../../hooks/useFormScreen';
import { useShowVessel } from '../../hooks/useShowVessel';
import type { Craft } from '../../types/entities';
import { useCapacityPrompt } from '../shared/useCapacityPrompt';

/** `offersGear` offers the capacity's gear quantities although the capacity is unchanged. */
type SaveCraft = (output: CraftFormOutput, options?: { offersGear: boolean }) => Promise<void>;

/** Returns the Save of the craft form. With `isCopy`, `data.craft` is the original. */
export function useSaveCraft(
  { craft, allCraft, gearEntries }: CraftFormData,
  isCopy: boolean,
  formScreen: FormScreen,
): SaveCraft {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const promptCapacityChange = useCapacityPrompt();
  const createCraft = useCreateCraft();
  const copyCraft = useCopyCraft();
  const updateCraft = useUpdateCraft();
  const showVessel = useShowVessel();

  async function promptGearChanges(
    input: CraftInput,
    offersGear = false,
  ): Promise<RequiredQtyChange[]> {
    const isOffered = offersGear || input.personCapacity !== craft?.personCapacity;
    return isOffered ? promptCapacityChange(planCapacityChange(input, gearEntries)) : [];
  }

  /** A new name on one craft is either the vessel's new name, or a move of that craft. */
  async function promptVesselRename(
    editedCraft: Craft,
    { vesselName }: CraftInput,
  ): Promise<boolean> {
    const craftCount = listVesselCraftNames(allCraft, editedCraft.vesselName).length;
    if (getVesselKey({ vesselName }) === getVesselKey(editedCraft)) {
      return vesselName !== editedCraft.vesselName;
    }
    if (listVesselCraftNames(allCraft, vesselName).length > 0) {
      return false;
    }
    return (
      craftCount === 1 ||
      requestConfirmation({
        title: t('craft.renameVessel.question'),
        body: t('craft.renameVessel.body', { count: craftCount, name: editedCraft.name }),
        confirmLabel: t('craft.renameVessel.action'),
        cancelLabel: t('craft.renameVessel.moveOnly'),
        // Both answers save, so a tap outside the dialog must not count as one.
        isDismissable: false,
      })
    );
  }

  function closeToHome(message: string): void {
    formScreen.closeScreen(message, () => navigation.dispatch(StackActions.popToTop()));
  }

  return async ({ copyCount, ...typedInput }, options) => {
    const input = { ...typedInput, vesselName: getVesselSpelling(allCraft, typedInput.vesselName) };
    const message = t('common.saved', { name: input.name });
    if (!craft) {
      await createCraft(input);
      closeToHome(message);
    } else if (isCopy) {
      const copies = listCopies(input, copyCount, listVesselCraftNames(allCraft, input.vesselName));
      await copyCraft(
        craft,
        copies,
        input.type === craft.type ? await promptGearChanges(input) : [],
      );
      closeToHome(copyCount > 1 ? t('craft.copy.saved', { count: copyCount }) : message);
    } else {
      const renamesVessel = await promptVesselRename(craft, typedInput);
      const gearChanges = await promptGearChanges(input, options?.offersGear);
      await updateCraft(craft, renamesVessel ? typedInput : input, { gearChanges, renamesVessel });
      formScreen.closeScreen(message);
    }
    if (!craft || isCopy || getVesselKey(craft) !== getVesselKey(input)) {
      showVessel(getVesselKey(input));
    }
  };
}
