import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { Card } from '../../components/card';
import { DividedList } from '../../components/divider';
import { ListRow } from '../../components/list-row';
import { ScreenHeader } from '../../components/screen-header';
import { ScrollContent } from '../../components/scroll-content';
import { Text } from '../../components/text';
import { useColors } from '../../theme/use-colors';

const LINKS = [
  { title: 'Spot library', href: '/spots', Icon: MountainSnow },
  { title: 'Sessions', href: '/sessions', Icon: CalendarDays },
  { title: 'Summary card', href: '/summary', Icon: ClipboardList },
  { title: 'Profile', href: '/profile', Icon: UserRound },
  { title: 'Settings', href: '/settings', Icon: Settings },
  { title: 'Your data', href: '/your-data', Icon: DatabaseBackup },
];

export function MoreScreen(): ReactNode {
  const colors = useColors();
  return (
    <>
      <ScreenHeader title="More" />
      <ScrollContent>
        <Card isList>
          <DividedList>
            {LINKS.map(({ title, href, Icon }) => (
              <ListRow
                key={href}
                title={title}
                leading={<Icon size={24} color={colors.accent} />}
                onPress={() => router.navigate(href)}
              />
            ))}
          </DividedList>
        </Card>
        <Text variant="caption" color="secondaryText" align="center">
          Your logbook stays on this phone. No account, no signal needed.
        </Text>
      </ScrollContent>
    </>
  );
}
