import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../../components/content/Text';
import { Column, Row } from '../../../components/layout/Layout';
import type { VesselOverview } from '../../../domain/craft/craftOverview';
import { formatDate } from '../../../domain/time/dates';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { SPACING } from '../../../theme/tokens';
import { VesselPicker } from './VesselPicker';

interface HomeHeaderProps {
  vessels: VesselOverview[];
  selectedVessel: VesselOverview | undefined;
}

/** `children` are the header's buttons. */
export function HomeHeader({
  vessels,
  selectedVessel,
  children,
}: PropsWithChildren<HomeHeaderProps>): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const insets = useSafeAreaInsets();
  const spacing = {
    gap: 0,
    paddingTop: insets.top + SPACING.md,
    paddingBottom: SPACING.md,
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.xs,
  };

  return (
    <Row style={spacing}>
      <Column isFlexible>
        {selectedVessel && vessels.length > 1 ? (
          <VesselPicker vessels={vessels} selectedVessel={selectedVessel} />
        ) : (
          <Text role="heading" variant="display" numberOfLines={2}>
            {selectedVessel?.name || t('common.appName')}
          </Text>
        )}
        <Text color="secondaryText">{formatDate(today, 'weekday')}</Text>
      </Column>
      {children}
    </Row>
  );
}
