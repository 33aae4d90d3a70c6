import { router, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Badge } from '../../components/badge';
import { Column, Row } from '../../components/flex';
import { IconButton } from '../../components/icon-button';
import { ListContent } from '../../components/list-content';
import { ListRow } from '../../components/list-row';
import { QueryContent } from '../../components/query-content';
import { ScreenHeader } from '../../components/screen-header';
import { Text } from '../../components/text';
import type { FeatureHistory } from '../../database/feature-history';
import { FEATURE_TYPE_LABELS, formatLandingCount, RISK_LABELS } from '../../domain/labels';
import { formatSize } from '../../domain/sizes';
import { useFeatureHistory } from '../../queries/features';
import { usePreferences } from '../../queries/preferences';
import { RISK_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { FeatureActions } from './feature-actions';
import { FeatureHistorySections } from './feature-history-sections';

function FeatureSheet({ history }: { history: FeatureHistory }): ReactNode {
  const { units } = usePreferences();
  const { feature } = history;
  const length = formatSize(feature.lengthM, units);
  const height = formatSize(feature.heightM, units);
  return (
    // An iOS form sheet resizes a scroll view that is its direct child, so this view must remain.
    <Column grow collapsable={false} style={{ paddingTop: SPACING.md }}>
      <ScreenHeader title={feature.name}>
        <IconButton label="Close" icon={X} isFilled onPress={router.back} />
      </ScreenHeader>
      <ListContent
        header={
          <>
            <Row gap="sm" wrap>
              <Badge label={`${RISK_LABELS[feature.risk]} risk`} {...RISK_COLORS[feature.risk]} />
              {feature.retiredAt !== null && <Badge label="Retired" />}
              <Text variant="caption" color="secondaryText">
                {`${FEATURE_TYPE_LABELS[feature.type]} · ${length} long · ${height} high`}
              </Text>
            </Row>
            <FeatureHistorySections history={history} />
          </>
        }
        sections={[{ title: 'Tricks used', items: history.tricks }]}
        getKey={(trick) => trick.id}
        renderRow={(trick) => <ListRow title={trick.name} detail={formatLandingCount(trick)} />}
      />
      <FeatureActions feature={feature} />
    </Column>
  );
}

export function FeatureSheetScreen(): ReactNode {
  const { featureId } = useLocalSearchParams<{ featureId: string }>();
  return (
    <QueryContent query={useFeatureHistory(featureId)}>
      {(history) => history && <FeatureSheet history={history} />}
    </QueryContent>
  );
}
