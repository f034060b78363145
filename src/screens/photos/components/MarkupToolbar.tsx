import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Touchable } from '../../../components/controls/Touchable';
import { Row } from '../../../components/layout/Layout';
import { MARKUP_PALETTE } from '../../../theme/colors';
import { useColors } from '../../../theme/ThemeProvider';
import { RADIUS } from '../../../theme/tokens';
import { MARKUP_COLORS, MARKUP_KINDS } from '../../../types/entities';
import type { MarkupTool } from './MarkupCanvas';

const SWATCH_SIZE = 34;

interface MarkupToolbarProps {
  tool: MarkupTool;
  onChange(tool: MarkupTool): void;
}

export function MarkupToolbar({ tool, onChange }: MarkupToolbarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      <SegmentedControl
        segments={MARKUP_KINDS.map(kind => ({
          value: kind,
          label: t(`photos.markup.kinds.${kind}`),
        }))}
        value={tool.kind}
        onChange={kind => onChange({ ...tool, kind })}
      />
      <Row justify="center">
        {MARKUP_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === tool.color}
            aria-label={t(`photos.markup.colors.${color}`)}
            onPress={() => onChange({ ...tool, color })}
            style={[styles.ring, { borderColor: color === tool.color ? colors.text : colors.page }]}
          >
            <View style={[styles.swatch, { backgroundColor: MARKUP_PALETTE[color] }]} />
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', borderWidth: 2, borderRadius: RADIUS.pill },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADIUS.pill },
});
