import { Banner, Button, Column, ListRow, Text } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import { MAX_CHART_BYTE_COUNT } from '../models/parseTankChart';

export const EMPTY_CHART_FILE = { name: '', text: '' };

interface ChartFilePickerProps {
  fileName: string;
  unit: string;
  onChange: (file: typeof EMPTY_CHART_FILE) => void;
}

export function ChartFilePicker({
  fileName,
  unit,
  onChange,
}: ChartFilePickerProps): ReactNode {
  const { t } = useTranslation('fuel');
  const { filePicker } = useServices();
  const { runWithPausedQueries } = useWorkspace();
  const [errorMessage, setErrorMessage] = useState<string>();

  function rejectFile(message: string): void {
    setErrorMessage(message);
    onChange(EMPTY_CHART_FILE);
  }

  async function pickFile(): Promise<void> {
    try {
      const file = await runWithPausedQueries(() => filePicker.pickTextFile());
      if (!file) {
        return;
      }
      if (file.byteCount > MAX_CHART_BYTE_COUNT) {
        rejectFile(
          t('chart.errors.file_too_large', {
            maxKilobytes: MAX_CHART_BYTE_COUNT / 1000,
          }),
        );
        return;
      }
      onChange({ name: file.name, text: await file.readText() });
      setErrorMessage(undefined);
    } catch {
      rejectFile(t('chart.fileUnreadable'));
    }
  }

  return (
    <Column gap="md">
      {fileName === '' ? (
        <Text variant="small" tone="secondary">
          {t('chart.fileHint', { unit })}
        </Text>
      ) : (
        <ListRow icon="file-delimited-outline" title={fileName} />
      )}
      <Button
        variant="tinted"
        icon="tray-arrow-up"
        label={t('chart.chooseFile')}
        onPress={pickFile}
      />
      {errorMessage !== undefined && (
        <Banner tone="negative" title={errorMessage} />
      )}
    </Column>
  );
}
