import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/use-colors';
import { SessionDraftPrompt } from '../sessions/session-draft-prompt';

/** Lists only the routes with a special presentation. Every other screen sets its own title. */
export function RootStack(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <>
      <Stack
        screenOptions={{
          title: '',
          // On iOS 26 a swipe anywhere would go back, including a map pan and a sliding glove.
          fullScreenGestureEnabled: false,
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerTintColor: colors.accent,
          headerStyle: { backgroundColor: colors.background },
          headerTitleStyle: { color: colors.text, fontWeight: '700' },
          contentStyle: { backgroundColor: colors.background, paddingBottom: insets.bottom },
        }}
      >
        <Stack.Screen
          name="(tabs)"
          options={{ headerShown: false, contentStyle: { paddingBottom: 0 } }}
        />
        <Stack.Screen
          name="features/[featureId]"
          options={{
            headerShown: false,
            presentation: 'formSheet',
            sheetAllowedDetents: [0.85],
            sheetGrabberVisible: true,
            sheetCornerRadius: 28,
          }}
        />
        <Stack.Screen
          name="quick-log"
          options={{ headerShown: false, contentStyle: { paddingTop: insets.top } }}
        />
      </Stack>
      <SessionDraftPrompt />
    </>
  );
}
