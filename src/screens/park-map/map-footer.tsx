import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { RiskSwatch } from '../../components/feature/risk-swatch';
import { Row } from '../../components/flex';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { RISK_LABELS } from '../../domain/labels';
import { RISKS } from '../../domain/model';
import { SPACING } from '../../theme/dimensions';

export function MapFooter({
  spotId,
  hasFeatures,
}: {
  spotId: string;
  hasFeatures: boolean;
}): ReactNode {
  function openSpotScreen(pathname: string): void {
    router.navigate({ pathname, params: { spotId } });
  }

  return (
    <>
      <Row style={styles.legend}>
        <Row gap="sm" grow wrap>
          {RISKS.map((risk) => (
            <Row key={risk} gap="xs">
              <RiskSwatch risk={risk} />
              <Text variant="small">{RISK_LABELS[risk]}</Text>
            </Row>
          ))}
        </Row>
        <IconButton
          label="Feature list"
          icon={List}
          color="accent"
          onPress={() => openSpotScreen('/features')}
        />
      </Row>
      <ActionBar>
        <Button
          label="New session"
          variant="outline"
          onPress={() => openSpotScreen('/session-form')}
        />
        {hasFeatures ? (
          <Button label="Quick log" grow onPress={() => openSpotScreen('/quick-log')} />
        ) : (
          <Button
            label="Add a feature"
            variant="tonal"
            grow
            onPress={() => openSpotScreen('/feature-form')}
          />
        )}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
});
