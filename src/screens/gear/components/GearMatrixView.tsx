import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Fab } from '../../../components/controls/Fab';
import { InlineEmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { ScrollingList } from '../../../components/layout/CollapsingHeader';
import { useGearMatrix } from '../../../hooks/useGear';
import { MatrixTable } from './MatrixTable';

/** A vessel's gear, for use inside a `CollapsingHeader`. `craftId` takes the first column. */
export function GearMatrixView({
  vesselKey,
  craftId,
}: {
  vesselKey: string;
  craftId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addAction = {
    icon: 'plus',
    label: t('gear.addItem'),
    onPress: () => navigation.navigate('GearItemForm', { vesselKey, craftId }),
  } as const;
  const starterAction = {
    icon: 'playlist-plus',
    label: t('gear.starter.title'),
    onPress: () => navigation.navigate('StarterList', { vesselKey }),
  } as const;

  const emptyState = (
    <InlineEmptyState
      icon="lifebuoy"
      title={t('gear.matrix.emptyTitle')}
      body={t('gear.matrix.emptyBody')}
    >
      <Button {...starterAction} />
      <Button variant="outlined" {...addAction} />
    </InlineEmptyState>
  );

  return (
    <QueryView query={useGearMatrix(vesselKey)}>
      {matrix =>
        matrix.rows.length === 0 ? (
          <ScrollingList data={[]} renderItem={null} ListEmptyComponent={emptyState} />
        ) : (
          <>
            <MatrixTable vesselKey={vesselKey} craftId={craftId} matrix={matrix} />
            <Fab {...addAction} secondaryAction={starterAction} />
          </>
        )
      }
    </QueryView>
  );
}
