import type { NamedExoticComponent, ReactNode } from 'react';

/** Records the props of each render of a `memo` component. Call it before the component mounts. */
export function spyOnRenders<Props>(component: NamedExoticComponent<Props>) {
  // memo keeps the wrapped function in `type`, which NamedExoticComponent does not declare.
  return jest.spyOn(component as unknown as { type: (props: Props) => ReactNode }, 'type');
}
