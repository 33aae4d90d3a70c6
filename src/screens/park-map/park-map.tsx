import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/button';
import { Column } from '../../components/flex';
import { ScreenHeader } from '../../components/screen-header';
import type { ParkMapData } from '../../database/park-map';
import { usePreferences } from '../../queries/preferences';
import { useColors } from '../../theme/use-colors';
import { formatSpotSummary } from '../spot-library/format-spot-summary';
import { EditorPanel } from './editor-panel';
import { EmptyMapCard } from './empty-map-card';
import { MapCanvas } from './map-canvas';
import { MapFooter } from './map-footer';
import { MapHint } from './map-hint';
import { type LayoutEditor, useLayoutEditor } from './use-layout-editor';

const SWITCH_SPOT_ACTION = {
  accessibilityHint: 'Opens the spot library',
  onPress: () => router.navigate('/spots?mode=switch'),
};

function openFeatureSheet(featureId: string | null): void {
  if (featureId) router.navigate(`/features/${featureId}`);
}

function getEditorHint(
  { paletteType, selectedFeature }: LayoutEditor,
  hasFeatures: boolean,
): string {
  if (paletteType) return 'Now tap the map where it stands';
  if (selectedFeature) return 'Drag it, or use the arrows';
  if (!hasFeatures) return 'Pick a risk and a type below';
  return 'Pick a type to add, or tap a feature to change it';
}

export function ParkMap({
  spot,
  features,
  canSwitchSpot,
}: ParkMapData & { canSwitchSpot: boolean }): ReactNode {
  const colors = useColors();
  const { rounding } = usePreferences();
  const [isEditing, setIsEditing] = useState(false);
  const editor = useLayoutEditor(spot.id, features);
  const hasFeatures = features.length > 0;

  function toggleEditing(): void {
    editor.resetEditor();
    setIsEditing(!isEditing);
  }

  return (
    <>
      <ScreenHeader
        title={spot.name}
        subtitle={formatSpotSummary(spot, rounding)}
        titleAction={canSwitchSpot ? SWITCH_SPOT_ACTION : undefined}
      >
        <Button
          label={isEditing ? 'Done' : 'Edit layout'}
          variant={isEditing ? 'primary' : 'tonal'}
          size="compact"
          onPress={toggleEditing}
        />
      </ScreenHeader>
      <Column grow style={{ backgroundColor: colors.mapBackground }}>
        <MapCanvas
          features={features}
          selectedFeatureId={editor.selectedFeature?.id}
          drag={editor.drag}
          onTap={isEditing ? editor.handleTap : openFeatureSheet}
          onDragEnd={isEditing ? editor.handleDragEnd : undefined}
        />
        {isEditing && <MapHint text={getEditorHint(editor, hasFeatures)} />}
        {!isEditing && !hasFeatures && (
          <EmptyMapCard spotId={spot.id} onStartEditing={toggleEditing} />
        )}
      </Column>
      {isEditing ? (
        <EditorPanel spotId={spot.id} editor={editor} />
      ) : (
        <MapFooter spotId={spot.id} hasFeatures={hasFeatures} />
      )}
    </>
  );
}
