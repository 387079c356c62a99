import type { ReactElement } from 'react';

import { Column, Row } from '@/design-system';

/** Two short fields side by side. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  return (
    <Row align="flex-start">
      <Column fills>{children[0]}</Column>
      <Column fills>{children[1]}</Column>
    </Row>
  );
}
