import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { formatDate } from '../../domain/dates';
import { MILESTONE_LABELS } from '../../domain/milestone-labels';
import { calculateMilestoneProgress } from '../../domain/milestone-progress';
import { MILESTONE_KEYS, type MilestoneKey } from '../../domain/milestones';
import type { IsoDate } from '../../domain/model';
import type { SeasonReport } from '../../domain/season-report';
import { usePreferences } from '../../queries/preferences';
import { RADIUS } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';

function AchievedRow({
  milestoneKey,
  date,
}: {
  milestoneKey: MilestoneKey;
  date: IsoDate;
}): ReactNode {
  const colors = useColors();
  const title = MILESTONE_LABELS[milestoneKey];
  const detail = formatDate(date);
  return (
    <View accessible accessibilityLabel={`${title}, achieved ${detail}`}>
      <ListRow
        title={title}
        detail={detail}
        leading={
          <View style={[styles.marker, { backgroundColor: colors.accent }]}>
            <Check size={14} strokeWidth={3.5} color={colors.onAccent} />
          </View>
        }
      />
    </View>
  );
}

function PendingRow({
  milestoneKey,
  report,
}: {
  milestoneKey: MilestoneKey;
  report: SeasonReport;
}): ReactNode {
  const colors = useColors();
  const { rounding } = usePreferences();
  const title = MILESTONE_LABELS[milestoneKey];
  const { value, target, description } = calculateMilestoneProgress(milestoneKey, report, rounding);
  const detail = target === 0 ? undefined : `${value} of ${target}`;
  const status = detail ? `${description}: ${detail}` : description;
  return (
    <View accessible accessibilityLabel={`${title}, not achieved. ${status}`}>
      <ListRow
        title={title}
        subtitle={description}
        detail={detail}
        leading={
          <View style={[styles.marker, { borderWidth: 2, borderColor: colors.controlBorder }]} />
        }
      />
    </View>
  );
}

/** Achieved milestones come first, so that those still to reach are together. */
export function MilestoneList({ report }: { report: SeasonReport }): ReactNode {
  const { season, milestoneDates } = report;
  const pendingKeys = MILESTONE_KEYS.filter((key) => !milestoneDates[key]);
  return (
    <ListSection title={`Milestones in ${season.label}`}>
      {MILESTONE_KEYS.map((key) => {
        const date = milestoneDates[key];
        return date ? <AchievedRow key={key} milestoneKey={key} date={date} /> : null;
      })}
      {pendingKeys.map((key) => (
        <PendingRow key={key} milestoneKey={key} report={report} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
