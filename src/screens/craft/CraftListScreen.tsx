import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Fab } from '../../components/controls/Fab';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { ScreenFrame } from '../../components/layout/Screen';
import { useVesselOverviews } from '../../hooks/useCraft';
import { usePreference } from '../../hooks/useStores';
import { RestoreFileButton } from '../backup/components/RestoreFileButton';
import { RecoveryNotices } from '../recovery/RecoveryNotices';
import type { ScreenProps } from '../routes';
import { HomeHeader } from './components/HomeHeader';
import { HomeMenu } from './components/HomeMenu';
import { VesselCraftList } from './components/VesselCraftList';

/** Home. */
export function CraftListScreen({ navigation }: ScreenProps<'CraftList'>): ReactNode {
  const { t } = useTranslation();
  const vesselsQuery = useVesselOverviews();
  const vesselKey = usePreference('vesselKey');
  const vessels = vesselsQuery.data ?? [];
  const vessel = vessels.find(({ key }) => key === vesselKey) ?? vessels.at(0);

  return (
    <ScreenFrame>
      <HomeHeader vessels={vessels} selectedVessel={vessel}>
        {vessel && (
          <IconButton
            icon="file-document-outline"
            label={t('reports.generate')}
            onPress={() => navigation.navigate('ReportOptions', { vesselKey: vessel.key })}
          />
        )}
        <HomeMenu vesselKey={vessel?.key} />
      </HomeHeader>
      <QueryView query={vesselsQuery}>
        {() =>
          vessel ? (
            <VesselCraftList key={vessel.key} vessel={vessel} />
          ) : (
            <EmptyState
              title={t('home.emptyTitle')}
              body={t('home.emptyBody')}
              header={<RecoveryNotices />}
            >
              <RestoreFileButton />
              <Button
                variant="outlined"
                icon="file-import-outline"
                label={t('spreadsheets.import')}
                onPress={() => navigation.navigate('SpreadsheetImport', {})}
              />
            </EmptyState>
          )
        }
      </QueryView>
      {vesselsQuery.data && (
        <Fab
          label={t('craft.add')}
          onPress={() => navigation.navigate('CraftForm', { vesselKey: vessel?.key })}
        />
      )}
    </ScreenFrame>
  );
}
