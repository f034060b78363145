import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { InlineEmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { ScrollingList } from '../../../components/layout/CollapsingHeader';
import type { VesselGearMatrix } from '../../../domain/gear/gearViews';
import { useGearMatrix } from '../../../hooks/useGear';
import { AttentionList } from './AttentionList';
import { MatrixFooter, ViewChips } from './MatrixControls';
import { MatrixTable } from './MatrixTable';

interface GearMatrixViewProps {
  vesselKey: string;
  /** The craft that comes first. */
  craftId?: string;
}

function EmptyMatrix({ vesselKey, craftId }: GearMatrixViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const emptyState = (
    <InlineEmptyState
      icon="lifebuoy"
      title={t('gear.matrix.emptyTitle')}
      body={t('gear.matrix.emptyBody')}
    >
      <Button
        icon="playlist-plus"
        label={t('gear.starter.title')}
        onPress={() => navigation.navigate('StarterList', { vesselKey })}
      />
      <Button
        variant="outlined"
        icon="plus"
        label={t('gear.addItem')}
        onPress={() => navigation.navigate('GearItemForm', { vesselKey, craftId })}
      />
    </InlineEmptyState>
  );
  return <ScrollingList data={[]} renderItem={null} ListEmptyComponent={emptyState} />;
}

function MatrixContent({
  vesselKey,
  craftId,
  matrix,
}: GearMatrixViewProps & { matrix: VesselGearMatrix }): ReactNode {
  const [isAttentionShown, setIsAttentionShown] = useState(false);
  const craftList = useMemo(
    () => partition(matrix.craftList, ({ id }) => id === craftId).flat(),
    [matrix.craftList, craftId],
  );
  const viewChips = (
    <ViewChips
      attentionCount={matrix.counts.attentionCount}
      isAttentionShown={isAttentionShown}
      onChange={setIsAttentionShown}
    />
  );
  const contentProps = { matrix: { ...matrix, craftList }, viewChips };
  return (
    <>
      {isAttentionShown ? (
        <AttentionList {...contentProps} />
      ) : (
        <MatrixTable vesselKey={vesselKey} craftId={craftId} {...contentProps} />
      )}
      <MatrixFooter vesselKey={vesselKey} craftId={craftId} craftList={craftList} />
    </>
  );
}

/** A vessel's gear, for use inside a `CollapsingHeader`. */
export function GearMatrixView(props: GearMatrixViewProps): ReactNode {
  return (
    <QueryView query={useGearMatrix(props.vesselKey)}>
      {matrix =>
        matrix.rows.length === 0 ? (
          <EmptyMatrix {...props} />
        ) : (
          <MatrixContent {...props} matrix={matrix} />
        )
      }
    </QueryView>
  );
}
