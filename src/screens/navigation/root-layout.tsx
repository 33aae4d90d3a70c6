import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { QueryProvider } from '../../queries/query-provider';
import { useColors } from '../../theme/use-colors';
import { MilestoneAnnouncer } from '../milestone-announcement/milestone-announcer';
import { SelectedSeasonProvider } from '../season-selector/selected-season';
import { DatabaseProvider } from '../startup/database-provider';
import { PreferencesProvider } from '../startup/preferences-provider';
import { RootStack } from './root-stack';

export function RootLayout(): ReactNode {
  const { accent, background, surface, text, border } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, primary: accent, card: surface, background, text, border };
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style="auto" />
      <ThemeProvider value={{ ...baseTheme, colors }}>
        <KeyboardProvider>
          <QueryProvider>
            <DatabaseProvider>
              <PreferencesProvider>
                <SelectedSeasonProvider>
                  <MilestoneAnnouncer>
                    <RootStack />
                  </MilestoneAnnouncer>
                </SelectedSeasonProvider>
              </PreferencesProvider>
            </DatabaseProvider>
          </QueryProvider>
        </KeyboardProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
