import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Feature } from '../../domain/model';
import { createFeatureGeometry } from './feature-geometry';
import { FeatureShape } from './feature-shape';

/** Decorative: the text beside it names the type and risk. */
export function FeatureIcon({ type, risk }: Pick<Feature, 'type' | 'risk'>): ReactNode {
  return (
    <View aria-hidden style={styles.icon}>
      <FeatureShape
        geometry={createFeatureGeometry({ type, lengthM: 1 })}
        risk={risk}
        scale={0.68}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center' },
});
