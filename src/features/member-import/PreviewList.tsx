import { type ReactElement, useState } from 'react';

import { Banner, CardList, Row, Selectable, Text, createStyles } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import type { ImportPreview } from '@/services/api/member-import-api';

import { PreviewRow } from './PreviewRow';

const GROUP_COLORS = { new: 'primary', existing: 'text', faulty: 'danger' } as const;
const GROUP_NAMES = ['new', 'existing', 'faulty'] as const;
type GroupName = (typeof GROUP_NAMES)[number];

/** Faulty rows come first, because they are the ones that need a decision. */
function selectInitialGroup(preview: ImportPreview): GroupName {
  if (preview.faulty.count > 0) return 'faulty';
  return preview.new.count > 0 ? 'new' : 'existing';
}

export function PreviewList({ preview }: { preview: ImportPreview }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const [groupName, setGroupName] = useState(() => selectInitialGroup(preview));
  const { rows, count } = preview[groupName];
  const { ignoredHeaders, ignoredSheetNames } = preview;
  const omissions = [
    ignoredHeaders.length > 0 &&
      t('memberImport.preview.ignoredHeaders', { names: ignoredHeaders.join(', ') }),
    ignoredSheetNames.length > 0 &&
      t('memberImport.preview.ignoredSheets', { names: ignoredSheetNames.join(', ') }),
  ].filter(Boolean);

  const header = (
    <>
      <Row role="radiogroup" aria-label={t('memberImport.preview.groups')} gap="sm" align="stretch">
        {GROUP_NAMES.map((name) => (
          <Selectable
            key={name}
            isSelected={name === groupName}
            onPress={() => setGroupName(name)}
            style={styles.tile}
          >
            <Text
              preset="headline"
              color={preview[name].count > 0 ? GROUP_COLORS[name] : 'muted'}
              shrinksToFit
            >
              {formatCount(preview[name].count)}
            </Text>
            <Text preset="captionStrong" align="center">
              {t(`memberImport.preview.${name}.label`)}
            </Text>
          </Selectable>
        ))}
      </Row>
      {omissions.length > 0 && <Banner message={omissions.join('\n')} />}
      <Text color="muted">
        {t(`memberImport.preview.${groupName}.${count > 0 ? 'hint' : 'empty'}`)}
      </Text>
    </>
  );

  return (
    <CardList
      data={rows}
      keyExtractor={(row) => `${row.sheetName}/${row.rowNumber}`}
      renderRow={(row) => <PreviewRow row={row} />}
      ListHeaderComponent={header}
      ListFooterComponent={
        count > rows.length ? (
          <Text color="muted" align="center">
            {t('memberImport.preview.moreRows', { rowCount: count - rows.length })}
          </Text>
        ) : null
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: { flex: 1, alignItems: 'center', padding: spacing.sm },
}));
