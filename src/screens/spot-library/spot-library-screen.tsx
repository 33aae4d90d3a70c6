import { router, Stack, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { QueryContent } from '../../components/query-content';
import { Text } from '../../components/text';
import { VirtualList } from '../../components/virtual-list';
import { usePreferences } from '../../queries/preferences';
import { useSpots } from '../../queries/spots';
import { SPACING } from '../../theme/dimensions';
import { NoSpotsState } from './no-spots-state';
import { SpotCard } from './spot-card';

/** With the parameter `mode=switch`, activating a spot returns to the previous screen. */
export function SpotLibraryScreen(): ReactNode {
  const { mode } = useLocalSearchParams<{ mode?: 'switch' }>();
  const onActivated = mode === 'switch' ? () => router.back() : undefined;
  const { rounding } = usePreferences();
  return (
    <>
      <Stack.Screen options={{ title: 'Spot library' }} />
      <QueryContent query={useSpots()}>
        {(spots) =>
          spots.length === 0 ? (
            <NoSpotsState />
          ) : (
            <>
              <VirtualList
                data={spots}
                keyExtractor={(spot) => spot.id}
                renderItem={({ item }) => (
                  <View style={styles.item}>
                    <SpotCard spot={item} rounding={rounding} onActivated={onActivated} />
                  </View>
                )}
                ListFooterComponent={
                  <Text variant="caption" color="secondaryText">
                    The Map and Progress tabs show your active spot. Coverage here is all-time.
                  </Text>
                }
                contentContainerStyle={styles.content}
              />
              <ActionBar>
                <Button
                  label="Add spot"
                  icon={Plus}
                  grow
                  onPress={() => router.navigate('/spot-form')}
                />
              </ActionBar>
            </>
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  item: { paddingBottom: SPACING.lg },
});
