import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { useConfirmation } from '../../../components/feedback/ConfirmProvider';
import { showSuccessToast } from '../../../components/feedback/Toast';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Layout';
import type { UpdateRow } from '../../../domain/defects/defectUpdates';
import type { FormPhoto } from '../../../domain/photos/formPhotos';
import { formatDate } from '../../../domain/time/dates';
import { useAction } from '../../../hooks/useAction';
import type { DefectForm } from '../../../hooks/useDefectDraft';
import { useVoidUpdate } from '../../../hooks/useDefects';
import { getUpdateLabel, getUpdateText } from '../../../i18n/defectText';
import { joinDetails } from '../../../i18n/format';
import { useColors } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { PhotoThumbnail } from '../../photos/components/PhotoThumbnail';
import { UPDATE_ICONS, UpdateText } from './UpdateText';

const MARKER_SIZE = 28;
const PHOTO_SIZE = 64;

function RemoveUpdateButton({ update }: { update: UpdateRow }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const voidUpdate = useVoidUpdate();
  const { runTask } = useAction();
  const date = formatDate(update.writtenAt);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('defects.updates.removeTitle'),
      body: joinDetails([date, getUpdateLabel(update), getUpdateText(update)]),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) {
      await voidUpdate(update.id);
      showSuccessToast(t('defects.updates.removed'));
    }
  }

  return (
    <Touchable
      aria-label={t('defects.updates.remove', { date })}
      onPress={() => runTask(confirmRemoval)}
      style={styles.removeButton}
    >
      <Icon name="trash-can-outline" size="sm" color="secondaryText" />
    </Touchable>
  );
}

interface TimelineRowProps {
  update: UpdateRow;
  photo: FormPhoto | undefined;
  isLast: boolean;
  onOpenPhoto(photoId: string): void;
}

function TimelineRow({ update, photo, isLast, onOpenPhoto }: TimelineRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <View style={[styles.marker, { backgroundColor: colors.inset }]}>
          <Icon name={UPDATE_ICONS[update.kind]} size="xs" />
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.divider }]} />}
      </Column>
      <Column isFlexible gap="xs" style={!isLast && styles.spacing}>
        <Column justify="center" style={styles.text}>
          <UpdateText update={update} />
        </Column>
        {photo && (
          <Touchable
            aria-label={t('defects.updates.openPhoto', { date: formatDate(update.writtenAt) })}
            onPress={() => onOpenPhoto(photo.id)}
            style={styles.photo}
          >
            <PhotoThumbnail photo={photo} />
          </Touchable>
        )}
      </Column>
      <RemoveUpdateButton update={update} />
    </Row>
  );
}

interface UpdatesCardProps {
  form: DefectForm;
  defectId: string;
  /** Oldest first. */
  updates: UpdateRow[];
  onOpenPhoto(photoId: string): void;
}

/** The defect's timeline, newest first. An update is saved by itself, not by the form's Save. */
export function UpdatesCard({ form, defectId, updates, onOpenPhoto }: UpdatesCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useWatch({ control: form.control, name: 'photos' });
  return (
    <Card>
      <Row isWrapping justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading">
          {t('defects.updates.title')}
        </Text>
        <Button
          variant="text"
          icon="plus"
          label={t('defects.updates.add')}
          onPress={() => navigation.navigate('DefectUpdateForm', { defectId })}
        />
      </Row>
      {updates.length > 0 && (
        <Column style={styles.timeline}>
          {[...updates].reverse().map((update, index) => (
            <TimelineRow
              key={update.id}
              update={update}
              photo={photos.find(({ id }) => id === update.photoId)}
              isLast={index === updates.length - 1}
              onOpenPhoto={onOpenPhoto}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}

// The negative margins offset the empty parts of touch targets.
const styles = StyleSheet.create({
  header: { rowGap: 0, marginVertical: -SPACING.md },
  timeline: { marginTop: SPACING.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  connector: { flex: 1, width: 2 },
  text: { minHeight: MARKER_SIZE },
  spacing: { paddingBottom: SPACING.lg },
  photo: { width: PHOTO_SIZE },
  removeButton: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    marginVertical: -SPACING.sm,
    marginHorizontal: -SPACING.md,
  },
});
