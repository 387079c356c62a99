import type { ReactElement } from 'react';

import { createStyles, Field, type Kind, KindIcon, Row, Selectable } from '@/design-system';
import { useTranslation } from '@/i18n';

interface KindFieldProps<Value extends Kind> {
  kinds: readonly Value[];
  value: Value;
  getKindName: (kind: Value) => string;
  onChange: (kind: Value) => void;
}

/** One row of pictograms; the label names the selected one. */
export function KindField<Value extends Kind>({
  kinds,
  value,
  getKindName,
  onChange,
}: KindFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('priceList.form.kind', { kind: getKindName(value) });
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} gap="sm">
        {kinds.map((kind) => (
          <Selectable
            key={kind}
            aria-label={getKindName(kind)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
            style={styles.option}
          >
            <KindIcon kind={kind} size={40} />
          </Selectable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  option: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
}));
