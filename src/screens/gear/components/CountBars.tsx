import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/controls/Button';
import { CraftStrip } from '../../../components/craft/CraftStrip';
import { ScreenFooter } from '../../../components/layout/ScreenContent';
import { getVesselKey } from '../../../domain/craft/vessels';
import { quantitySchema } from '../../../domain/gear/gearForms';
import type { GearCell } from '../../../domain/gear/gearMatrix';
import type { GearCountData } from '../../../domain/gear/gearViews';
import { useAction } from '../../../hooks/useAction';
import { useMarkRestAsFull } from '../../../hooks/useGear';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { useColors } from '../../../theme/ThemeProvider';
import type { GearCounter } from '../useGearCounter';
import { MarkRestDialog } from './CountDialogs';

interface CountBarProps {
  data: GearCountData;
  counter: GearCounter;
}

/** Returns the cells that have neither a count of today nor a valid input. */
function useRemainingCells({ data: { cells, countedIds }, counter }: CountBarProps): GearCell[] {
  const texts = useStore(counter.textStore);
  return cells.filter(
    ({ entry }) =>
      !countedIds.includes(entry.id) && !quantitySchema.safeParse(texts[entry.id]).success,
  );
}

export function CountProgress(props: CountBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const itemCount = props.data.cells.length;
  const countedCount = itemCount - useRemainingCells(props).length;
  return (
    <>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.divider }]}>
        <View style={{ flex: countedCount / itemCount, backgroundColor: colors.accent }} />
      </View>
      <CraftStrip
        craft={props.data.craft}
        detail={t('gear.count.progress', { countedCount, itemCount })}
      />
    </>
  );
}

export function CountFooter(props: CountBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localDay = useLocalDay();
  const markRestAsFull = useMarkRestAsFull();
  const { runTask, isPending } = useAction();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // A shortage that was kept is not counted today, but it does not prolong the count.
  const [isRestMarked, setIsRestMarked] = useState(false);
  const remainingCells = useRemainingCells(props);
  const { craft } = props.data;
  const { submitAllTexts } = props.counter;

  async function markRest(filledIds: string[]): Promise<void> {
    setIsDialogOpen(false);
    await markRestAsFull(craft.id, localDay, filledIds);
    setIsRestMarked(true);
  }

  function recordInspection(): void {
    const params = { vesselKey: getVesselKey(craft), craftId: craft.id, kind: 'MONTHLY' };
    navigation.dispatch(StackActions.replace('NewInspection', params));
  }

  return (
    <>
      <ScreenFooter>
        {isRestMarked || remainingCells.length === 0 ? (
          <>
            <Button
              icon="clipboard-check-outline"
              label={t('gear.count.recordInspection')}
              onPress={() => submitAllTexts(recordInspection)}
            />
            <Button
              variant="outlined"
              label={t('common.done')}
              onPress={() => submitAllTexts(navigation.goBack)}
            />
          </>
        ) : (
          <Button
            icon="check-all"
            label={t('gear.count.markRest')}
            isBusy={isPending}
            onPress={() => submitAllTexts(() => setIsDialogOpen(true))}
          />
        )}
      </ScreenFooter>
      {isDialogOpen && (
        <MarkRestDialog
          cells={remainingCells}
          onConfirm={filledIds => runTask(() => markRest(filledIds))}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 4 },
});
