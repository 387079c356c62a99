import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles, useTheme } from '../theme';
import type { IconName } from '../tokens/icon-names';
import { getTextStyle, type TextPreset } from '../tokens/typography';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Returns whether an input has the focus, and the handlers to pass to it. */
function useFocusState({ onFocus, onBlur }: FocusHandlers): [boolean, FocusHandlers] {
  const [isFocused, setIsFocused] = useState(false);
  const handlers: FocusHandlers = {
    onFocus(event) {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return [isFocused, handlers];
}

interface BareInputProps extends TextInputProps {
  preset: TextPreset;
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` without a frame; its parent shows the focus. */
export function BareInput({
  preset,
  style,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}: BareInputProps): ReactElement {
  const styles = useStyles();
  const { colors, language, scheme } = useTheme();
  const [isFocused, focusHandlers] = useFocusState({ onFocus, onBlur });
  // A line height on an input displaces the caret, so only the font applies.
  const { fontFamily, fontSize } = getTextStyle(preset, language, props.value ?? '');
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      {...props}
      // Left on, Android selects all again at the next layout, and 2.5 is typed as 5.
      selectTextOnFocus={selectTextOnFocus && !isFocused}
      {...focusHandlers}
      style={[styles.bareInput, { fontFamily, fontSize }, style]}
    />
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Fixed text before the value, such as a currency sign. */
  prefix?: string;
  /** Fixed text after the value, such as a unit. */
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, focusHandlers] = useFocusState({ onFocus, onBlur });
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          styles.frame,
          trailing ? styles.frameWithTrailing : null,
          props.readOnly && styles.readOnlyFrame,
          isFocused && styles.focusedFrame,
          error ? styles.invalidFrame : null,
        ]}
      >
        {icon && <Icon name={icon} size={22} color="muted" />}
        {prefix ? (
          <Text preset="bodyLarge" color="muted">
            {prefix}
          </Text>
        ) : null}
        <BareInput
          aria-label={label}
          {...props}
          preset="bodyLarge"
          {...focusHandlers}
          style={[styles.input, props.multiline && styles.multilineInput]}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { controlLabels } = useTheme();
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      icon="magnify"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={controlLabels.clear}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bareInput: { padding: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
    outlineOffset: -sizes.selectedBorder,
  },
  frameWithTrailing: { paddingRight: 0 },
  readOnlyFrame: { backgroundColor: colors.neutralSurface },
  focusedFrame: { outlineColor: colors.primary, outlineWidth: sizes.selectedBorder },
  invalidFrame: { outlineColor: colors.danger, outlineWidth: sizes.selectedBorder },
  input: { flex: 1, minWidth: 0, minHeight: sizes.input },
  multilineInput: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
