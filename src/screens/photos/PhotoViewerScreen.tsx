import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { useIsTyping } from '../../components/forms/keyboard';
import { OutlinedInput } from '../../components/forms/TextField';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { MAX_CAPTION_LENGTH, MAX_REPORT_PHOTO_COUNT } from '../../domain/photos/formPhotos';
import { useIsPhotoMissing } from '../../hooks/usePhotoUris';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../routes';
import { PhotoPager } from './components/PhotoPager';
import { PhotoScreen } from './components/PhotoScreen';
import { PhotoStrip } from './components/PhotoStrip';
import { usePhotoEditor } from './usePhotoEditor';

/** Edits the photos of the defect form beneath it. The form's Save stores the changes. */
export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { photos, reportPhotos, editPhoto, removePhoto, toggleInReport } = usePhotoEditor();
  const [photoId, setPhotoId] = useState(route.params.photoId);
  // A long caption needs the space above the keyboard.
  const isTyping = useIsTyping();
  const index = photos.findIndex(({ id }) => id === photoId);
  const isFileMissing = useIsPhotoMissing(photos[index]?.fileName ?? '');
  // The screen renders once more after its photo is removed, while it closes.
  if (index === -1) {
    return null;
  }
  const isInReport = reportPhotos.includes(photos[index]);

  function showPhoto(photoIndex: number): void {
    setPhotoId(photos[photoIndex].id);
  }

  /** Returns to the form, which offers Undo. */
  function deletePhoto(): void {
    haptics.triggerFeedback('warning');
    navigation.goBack();
    removePhoto(photoId);
  }

  const controls = (
    <>
      {!isTyping && photos.length > 1 && (
        <PhotoStrip
          photos={photos}
          reportPhotos={reportPhotos}
          selectedIndex={index}
          onSelect={showPhoto}
        />
      )}
      {!isTyping && photos.length > MAX_REPORT_PHOTO_COUNT && (
        <Caption align="center">
          {t('photos.reportLimit', { maxCount: MAX_REPORT_PHOTO_COUNT })}
        </Caption>
      )}
      <OutlinedInput
        multiline
        submitBehavior="blurAndSubmit"
        aria-label={t('photos.caption')}
        placeholder={t('photos.captionPlaceholder')}
        maxLength={MAX_CAPTION_LENGTH}
        returnKeyType="done"
        value={photos[index].caption ?? ''}
        onChangeText={caption => editPhoto(photoId, { caption: caption.trimStart() || null })}
      />
      <EqualColumns>
        <Button
          variant="outlined"
          icon="draw"
          isDisabled={isFileMissing}
          label={t('photos.markup.title')}
          onPress={() => navigation.navigate('PhotoMarkup', { photoId })}
        />
        <Button
          variant="outlined"
          icon={isInReport ? 'check-circle' : 'circle-outline'}
          label={t('photos.inReport')}
          isChecked={isInReport}
          // A defect with photos always prints at least one.
          isDisabled={isInReport && reportPhotos.length === 1}
          onPress={() => toggleInReport(photoId)}
        />
      </EqualColumns>
    </>
  );

  return (
    <PhotoScreen
      title={t('photos.position', { number: index + 1, total: photos.length })}
      actions={
        <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={deletePhoto} />
      }
      controls={controls}
    >
      <PhotoPager photos={photos} index={index} onIndexChange={showPhoto} />
    </PhotoScreen>
  );
}
