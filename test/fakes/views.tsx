import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import { useEffect, useEffectEvent } from 'react';
import { Button, TextInput, View } from 'react-native';

/** Parses the file, so that a damaged or encrypted PDF fails as it does in the native viewer. */
export function FakePdfView({ path, onPageChange, onError }) {
  const loadPdf = useEffectEvent(async () => {
    try {
      const pdf = await PDFDocument.load(readFileSync(path, 'base64'));
      onPageChange(1, pdf.getPageCount());
    } catch {
      onError();
    }
  });
  useEffect(() => void loadPdf(), []);
  return <View />;
}

/** Entering a value confirms it. */
export function FakeDateTimePicker({ value, onConfirm, onCancel }) {
  return (
    <View>
      <TextInput aria-label="Picker value" value={value} onChangeText={onConfirm} />
      <Button title="Cancel picker" onPress={onCancel} />
    </View>
  );
}
