import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption, Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { Column } from '../../components/layout/Layout';
import { countSavedBoats, type VesselRound } from '../../domain/rounds/round';
import { formatCompactDate } from '../../domain/time/dates';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useVesselRound } from '../../hooks/useRound';
import { getCraftLabels, joinDetails } from '../../i18n/format';
import { BannerTheme } from '../../theme/ThemeProvider';

function RoundProgress({ round, craftList }: VesselRound): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const boat = round.boats.at(round.currentIndex);
  return (
    <Column style={styles.text}>
      <Text variant="label">{t('inspections.round.inProgress')}</Text>
      <Caption>
        {joinDetails([
          round.inspectedAt !== today && formatCompactDate(round.inspectedAt, today),
          t('inspections.round.progress', {
            savedCount: countSavedBoats(round),
            boatCount: round.boats.length,
          }),
          boat &&
            t('inspections.round.nextBoat', { name: getCraftLabels(craftList).get(boat.craftId) }),
        ])}
      </Caption>
    </Column>
  );
}

/** Offers the vessel's round in progress. Renders nothing if there is none. */
export function ContinueRoundCard({ vesselKey }: { vesselKey: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, isPlaceholderData, refetch } = useVesselRound(vesselKey);

  // Moving between the boats of a round refreshes no query.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  if (!data || isPlaceholderData) {
    return null;
  }
  return (
    <BannerTheme>
      <Card>
        <EqualColumns minColumnWidth={150} align="center">
          <RoundProgress {...data} />
          <Button
            label={t('inspections.round.continue')}
            onPress={() => navigation.navigate('Round', { vesselKey }, { pop: true })}
          />
        </EqualColumns>
      </Card>
    </BannerTheme>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
});
