import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Row } from '../../components/flex';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useColors } from '../../theme/use-colors';

/** A text button without padding, which aligns with the other text of its card. */
export function LinkButton({ label, href }: { label: string; href: string }): ReactNode {
  const colors = useColors();
  return (
    <Touchable accessibilityLabel={label} onPress={() => router.navigate(href)}>
      <Row>
        <Text variant="label" color="accent">
          {label}
        </Text>
        <ChevronRight size={18} color={colors.accent} />
      </Row>
    </Touchable>
  );
}
