import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Row } from '../../components/flex';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import type { Season, SeasonSelection } from '../../domain/season';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';
import { useSelectedSeason } from './selected-season';

export function SeasonSelector({ selection }: { selection: SeasonSelection }): ReactNode {
  const { season, previousSeason, nextSeason, currentStartYear } = selection;
  const colors = useColors();
  const { setStartYear } = useSelectedSeason();

  function selectSeason({ startYear, label }: Season): void {
    setStartYear(startYear === currentStartYear ? null : startYear);
    AccessibilityInfo.announceForAccessibility(`Season ${label}`);
  }

  return (
    <Row style={[styles.selector, { backgroundColor: colors.accentSurface }]}>
      <IconButton
        label="Previous season"
        icon={ChevronLeft}
        color="accent"
        disabled={!previousSeason}
        onPress={() => previousSeason && selectSeason(previousSeason)}
      />
      <Text
        accessibilityLabel={`Season ${season.label}`}
        variant="label"
        color="accent"
        style={styles.label}
      >
        {season.label}
      </Text>
      <IconButton
        label="Next season"
        icon={ChevronRight}
        color="accent"
        disabled={!nextSeason}
        onPress={() => nextSeason && selectSeason(nextSeason)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  selector: { borderRadius: RADIUS.pill },
  // The label overlaps the buttons' empty edges, so the selector fits beside a title at 320 dp.
  label: { marginHorizontal: -SPACING.sm, pointerEvents: 'none', fontVariant: ['tabular-nums'] },
});
