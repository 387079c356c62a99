import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../tokens/colors';
import { SPACING } from '../tokens/metrics';
import { Text } from './Text';

interface KeyValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** For the total under a group of rows. */
  isEmphasized?: boolean;
}

/** A value that does not fit beside its label moves to the next line. */
export function KeyValueRow({
  label,
  value,
  valueColor,
  isEmphasized = false,
}: KeyValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text
        preset={isEmphasized ? 'label' : 'body'}
        color={isEmphasized ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        preset={isEmphasized ? 'subtitle' : 'bodyStrong'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
