import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { Row } from '../../components/flex';
import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';
import type { FileTask } from './use-file-task';

/** The progress or the error of `task`. It goes below a screen's scrolling content. */
export function TaskStatus({ task: { progress, errorMessage } }: { task: FileTask }): ReactNode {
  const colors = useColors();
  if (errorMessage) {
    return (
      <Card style={[styles.card, { borderColor: colors.danger }]}>
        <ErrorText message={errorMessage} />
      </Card>
    );
  }
  if (!progress) return null;

  return (
    <Card
      accessible
      role="progressbar"
      accessibilityLabel={progress.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress.fraction * 100)}
      gap="md"
      style={[styles.card, { borderColor: colors.border }]}
    >
      <Row gap="sm" justify="space-between">
        <Text variant="label">{progress.label}…</Text>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </Row>
      <ProgressBar fraction={progress.fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm, borderWidth: 1 },
});
