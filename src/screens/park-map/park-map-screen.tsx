import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/query-content';
import { ScreenHeader } from '../../components/screen-header';
import { useParkMap } from '../../queries/spots';
import { NoSpotsState } from '../spot-library/no-spots-state';
import { ParkMap } from './park-map';

/** Without a `spotId` parameter this is the Map tab, which shows the active spot. */
export function ParkMapScreen(): ReactNode {
  const { spotId } = useLocalSearchParams<{ spotId?: string }>();
  return (
    <QueryContent query={useParkMap(spotId)}>
      {(parkMap) =>
        parkMap ? (
          <ParkMap key={parkMap.spot.id} {...parkMap} canSwitchSpot={spotId === undefined} />
        ) : (
          <>
            <ScreenHeader title="Spot library" />
            <NoSpotsState />
          </>
        )
      }
    </QueryContent>
  );
}
