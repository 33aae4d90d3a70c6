import { router, Stack } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { QueryContent } from '../../components/query-content';
import { ScrollContent } from '../../components/scroll-content';
import { Text } from '../../components/text';
import { usePreferences } from '../../queries/preferences';
import { useSpots } from '../../queries/spots';
import { NoSpotsState } from './no-spots-state';
import { SpotCard } from './spot-card';

export function SpotLibraryScreen(): ReactNode {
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
              <ScrollContent>
                {spots.map((spot) => (
                  <SpotCard key={spot.id} spot={spot} rounding={rounding} />
                ))}
                <Text variant="caption" color="secondaryText">
                  The Map and Progress tabs show your active spot. Coverage here is all-time.
                </Text>
              </ScrollContent>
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
