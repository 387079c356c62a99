import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children?: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {label ? (
        <Text preset="captionStrong" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {hint && !error ? (
        <Text preset="caption" color="muted">
          {hint}
        </Text>
      ) : null}
      {error ? (
        <Row accessible role="alert" aria-live="polite" gap="xs" align="flex-start">
          <Icon name="alert-circle-outline" size={18} color="danger" />
          <Text preset="captionStrong" color="danger" style={{ flex: 1 }}>
            {error}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
}
