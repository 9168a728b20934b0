import { Button, Row } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePermission } from '@/workspace/useMember';

import { openReports } from '../openReports';

export function ShortcutButtons({
  stationId,
}: {
  stationId: string;
}): ReactNode {
  const { t } = useTranslation();
  const canReadReports = usePermission('read_reports');

  return (
    <Row gap="sm" wrap>
      <Button
        variant="secondary"
        label={t('navigation.history')}
        onPress={() => router.navigate('/history')}
        style={styles.button}
      />
      {canReadReports && (
        <Button
          variant="secondary"
          label={t('navigation.reports')}
          onPress={() => openReports(stationId)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
