import type { ReactElement } from 'react';

import { createStyles } from '../theme';
import type { Action } from './Button';
import { SpringPressable } from './SpringPressable';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the trailing edge, such as a count. */
  detail?: string;
  action?: Omit<Action, 'icon'>;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={!action && styles.header}>
      <Text role="heading" preset="label" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text preset="caption" color="muted">
          {detail}
        </Text>
      ) : null}
      {action && (
        <SpringPressable onPress={action.onPress} style={styles.action}>
          <Text preset="label" color="primary">
            {action.label}
          </Text>
        </SpringPressable>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { paddingTop: spacing.xs },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
