import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { RadioRow } from '../../../components/controls/ToggleRows';
import { Touchable } from '../../../components/controls/Touchable';
import { Dialog } from '../../../components/feedback/Dialog';
import { DividedRows } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Layout';
import { isCraftOverdue, type VesselOverview } from '../../../domain/craft/craftOverview';
import { useShowVessel } from '../../../hooks/useShowVessel';
import { joinDetails } from '../../../i18n/format';
import { countWhere } from '../../../utils/collections';

interface VesselPickerProps {
  vessels: VesselOverview[];
  selectedVessel: VesselOverview;
}

/** Home's title when the device holds several vessels. */
export function VesselPicker({ vessels, selectedVessel }: VesselPickerProps): ReactNode {
  const { t } = useTranslation();
  const showVessel = useShowVessel();
  const [isOpen, setIsOpen] = useState(false);

  function describeVessel({ overviews }: VesselOverview): string {
    const overdueCount = countWhere(overviews, isCraftOverdue);
    return joinDetails([
      t('common.craftCount', { count: overviews.length }),
      overdueCount > 0 && t('home.overdueCraftCount', { count: overdueCount }),
    ]);
  }

  function selectVessel(vesselKey: string): void {
    setIsOpen(false);
    showVessel(vesselKey);
  }

  return (
    <>
      <Touchable accessibilityHint={t('home.chooseVessel')} onPress={() => setIsOpen(true)}>
        <Row gap="xs">
          <Text variant="headline" numberOfLines={2}>
            {selectedVessel.name || t('home.unnamedVessel')}
          </Text>
          <Icon name="chevron-down" color="accent" />
        </Row>
      </Touchable>
      {isOpen && (
        <Dialog title={t('home.chooseVessel')} onCancel={() => setIsOpen(false)}>
          <DividedRows>
            {vessels.map(vessel => (
              <RadioRow
                key={vessel.key}
                icon="ferry"
                title={vessel.name || t('home.unnamedVessel')}
                subtitle={describeVessel(vessel)}
                value={vessel.key === selectedVessel.key}
                onChange={() => selectVessel(vessel.key)}
              />
            ))}
          </DividedRows>
        </Dialog>
      )}
    </>
  );
}
