import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';

import { Card } from '../../components/card';
import { FeatureIcon } from '../../components/feature/feature-icon';
import { Column, Row } from '../../components/flex';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { NextTarget } from '../../database/next-targets';
import { RISK_LABELS } from '../../domain/labels';
import { formatScoreChange } from '../../domain/targets/score-change';
import { usePreferences } from '../../queries/preferences';
import { useAddQuickLogRow } from '../../queries/quick-log';
import { useServices } from '../../services/services-context';
import { SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';

function QuickLogStatus({ isInQuickLog }: { isInQuickLog: boolean }): ReactNode {
  const colors = useColors();
  const Icon = isInQuickLog ? CircleCheck : CirclePlus;
  const color = isInQuickLog ? 'text' : 'secondaryText';
  return (
    <Row gap="xs">
      <Icon size={14} color={colors[color]} />
      <Text variant="small" color={color}>
        {isInQuickLog ? 'In line' : 'Add'}
      </Text>
    </Row>
  );
}

export function TargetCard({ target }: { target: NextTarget }): ReactNode {
  const { rounding } = usePreferences();
  const { showToast } = useServices();
  const addQuickLogRow = useAddQuickLogRow();
  const { trick, feature, explanation, isInQuickLog } = target;
  const title = `${trick.name} on ${feature.name}`;
  const rating = `Difficulty ${trick.difficulty} · ${RISK_LABELS[feature.risk]} risk`;
  const points = formatScoreChange(target.scoreChange, rounding);

  function addToQuickLog(): void {
    const message = isInQuickLog ? 'Already in your line' : 'Added to your line';
    addQuickLogRow.mutate(
      { featureId: feature.id, trick },
      { onSuccess: () => showToast(message, 'success') },
    );
  }

  return (
    <Touchable
      accessibilityLabel={`${title}, score ${points}. ${explanation}. ${rating}`}
      aria-valuetext={isInQuickLog ? 'In your line' : undefined}
      accessibilityHint={isInQuickLog ? undefined : 'Adds it to your Quick log line'}
      onPress={addToQuickLog}
    >
      <Card style={{ paddingHorizontal: SPACING.md, paddingVertical: SPACING.md }}>
        <Row gap="md">
          <FeatureIcon type={feature.type} risk={feature.risk} />
          <Column grow gap="xs">
            <Text variant="headline">{title}</Text>
            <Text variant="caption" color="secondaryText">
              {explanation}
            </Text>
            <Text variant="small" color="secondaryText">
              {rating}
            </Text>
          </Column>
          <Column gap="xs" align="flex-end">
            <Text variant="figure" color="accent" maxFontSizeMultiplier={1.2}>
              {points}
            </Text>
            <QuickLogStatus isInQuickLog={isInQuickLog} />
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
