import type { ReactNode } from 'react';

import type { TrickProperties } from '../domain/model';
import { ListRow } from './list-row';

type TrickRowProps = { trick: TrickProperties; subtitle?: string; onPress: () => void };

export function TrickRow({ trick, subtitle, onPress }: TrickRowProps): ReactNode {
  return (
    <ListRow
      title={trick.name}
      subtitle={subtitle}
      detail={`Difficulty ${trick.difficulty}`}
      trailing={null}
      onPress={onPress}
    />
  );
}
