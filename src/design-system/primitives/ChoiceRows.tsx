import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playHaptic } from '../haptics';
import { createStyles } from '../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type RowContentProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'disabled' | 'testID'
>;

export interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so the track is only drawn. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => {
        playHaptic('select');
        onValueChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={value ? styles.checkedThumb : styles.thumb}>
            {value && <Icon name="check" size={16} color="primary" />}
          </View>
        </View>
      }
    />
  );
}

interface RadioRowProps extends RowContentProps, Pick<ListRowProps, 'value' | 'children'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.outline,
    backgroundColor: colors.neutralSurface,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  checkedThumb: {
    width: 24,
    height: 24,
    marginLeft: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
}));
