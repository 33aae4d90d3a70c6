import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '../theme/use-colors';

export function Divider(): ReactNode {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** A short list that needs no virtualization, with a divider between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </View>
  );
}
