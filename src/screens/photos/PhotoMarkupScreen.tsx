import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { MAX_SHAPE_COUNT } from '../../domain/photos/markup';
import { useFormScreen } from '../../hooks/useFormScreen';
import type { MarkupShape } from '../../types/entities';
import type { ScreenProps } from '../routes';
import { MarkupCanvas, type MarkupTool } from './components/MarkupCanvas';
import { MarkupToolbar } from './components/MarkupToolbar';
import { PhotoScreen } from './components/PhotoScreen';
import { usePhotoEditor } from './usePhotoEditor';

export function PhotoMarkupScreen({ route }: ScreenProps<'PhotoMarkup'>): ReactNode {
  const { t } = useTranslation();
  const { photos, editPhoto } = usePhotoEditor();
  const [photo] = photos.filter(({ id }) => id === route.params.photoId);
  const [tool, setTool] = useState<MarkupTool>({ kind: 'CIRCLE', color: 'YELLOW' });
  // Each entry is the whole mark-up before one edit, so Undo also reverts Clear.
  const [history, setHistory] = useState<MarkupShape[][]>([]);
  const { markup } = photo;
  const formScreen = useFormScreen(history.length > 0, async () => revertEdits(0));
  const isFull = markup.length >= MAX_SHAPE_COUNT;

  /** Each edit goes straight to the defect form, whose draft survives a restart. */
  function editMarkup(nextMarkup: MarkupShape[]): void {
    setHistory([...history, markup]);
    editPhoto(photo.id, { markup: nextMarkup });
  }

  function revertEdits(keptEditCount: number): void {
    setHistory(history.slice(0, keptEditCount));
    editPhoto(photo.id, { markup: history[keptEditCount] });
  }

  const actions = (
    <>
      <IconButton
        icon="undo"
        label={t('common.undo')}
        isDisabled={history.length === 0}
        onPress={() => revertEdits(history.length - 1)}
      />
      <IconButton
        icon="eraser"
        label={t('photos.markup.clear')}
        isDisabled={markup.length === 0}
        onPress={() => editMarkup([])}
      />
    </>
  );
  const controls = (
    <>
      <Caption align="center">
        {isFull ? t('photos.markup.limitReached') : t(`photos.markup.hints.${tool.kind}`)}
      </Caption>
      <MarkupToolbar tool={tool} onChange={setTool} />
      <Button label={t('common.done')} onPress={() => formScreen.closeScreen()} />
    </>
  );

  return (
    <PhotoScreen title={t('photos.markup.title')} actions={actions} controls={controls}>
      <MarkupCanvas
        photo={photo}
        tool={tool}
        isDisabled={isFull}
        onAddShape={shape => editMarkup([...markup, shape])}
      />
    </PhotoScreen>
  );
}
