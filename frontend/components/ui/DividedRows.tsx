import { Children, type PropsWithChildren, type ReactNode } from 'react';

import { Divider } from './Divider';

/** Puts a divider between its children. It adds no view around them. */
export function DividedRows({ children }: PropsWithChildren): ReactNode {
  // `toArray` drops the empty children, which would otherwise get a divider too.
  return Children.map(Children.toArray(children), (row, index) => (
    <>
      {index > 0 && <Divider />}
      {row}
    </>
  ));
}
