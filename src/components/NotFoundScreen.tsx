import type { ReactElement } from 'react';

import { Screen } from '@/design-system';

import { goBack } from './navigation';
import { StandardStateView } from './StandardStateView';

/** For a link to a record that this phone does not hold. */
export function NotFoundScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title} onBack={goBack}>
      <StandardStateView state="notFound" />
    </Screen>
  );
}
