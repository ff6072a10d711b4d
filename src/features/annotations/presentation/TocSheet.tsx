import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { engineErrorCode, type EngineErrorCode } from '@/src/engine/protocol/errors';
import type { BookFormat, OutlineEntry } from '@/src/engine/protocol/values';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { t } from '@/src/infrastructure/localization';
import { radius, space } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import { currentSection } from '../domain/outline';
import { NotForImages } from './NotForImages';

const MAX_INDENTS = 6;
const ROWS_ABOVE_CURRENT = 4;

interface OutlineProps {
  file: BookFile;
  page: number;
  onJump: (page: number) => void;
}

export function TocSheet({
  format,
  onClose,
  ...outline
}: OutlineProps & { format: BookFormat; onClose: () => void }) {
  return (
    <Sheet list beside title={t('annotations.toc.title')} onClose={onClose}>
      {format === 'pdf' ? <Outline {...outline} /> : <NotForImages />}
    </Sheet>
  );
}

function Outline({ file, page, onJump }: OutlineProps) {
  const styles = useStyles();
  const [outline, setOutline] = useState<OutlineEntry[] | EngineErrorCode>();
  useEffect(() => {
    engineClient
      .outline(file, { priority: 'screen' })
      .then(setOutline, (error: unknown) => setOutline(engineErrorCode(error)));
  }, [file]);

  if (outline === undefined)
    return <ActivityIndicator aria-label={t('annotations.toc.title')} style={styles.waiting} />;
  if (typeof outline === 'string')
    return (
      <EmptyState danger icon="error" title={t('annotations.unreadable')} message={t(`cause.${outline}`)} />
    );
  if (outline.length === 0) return <EmptyState icon="contents" title={t('annotations.toc.empty')} />;

  const current = currentSection(outline, page);
  return (
    <FlashList
      data={outline}
      renderItem={({ item, index }) => <Entry {...item} isCurrent={index === current} onJump={onJump} />}
      initialScrollIndex={current > 2 * ROWS_ABOVE_CURRENT ? current - ROWS_ABOVE_CURRENT : undefined}
    />
  );
}

function Entry({
  title: written,
  level,
  page,
  isCurrent,
  onJump,
}: OutlineEntry & Pick<OutlineProps, 'onJump'> & { isCurrent: boolean }) {
  const styles = useStyles();
  const title = written.trim() || t('annotations.toc.untitled');
  return (
    <Touchable
      testID="toc-entry"
      aria-label={
        page === null ? title : t(`annotations.toc.${isCurrent ? 'currentEntry' : 'entry'}`, { title, page })
      }
      disabled={page === null}
      onPress={() => page !== null && onJump(page)}
      style={[
        styles.entry,
        isCurrent && styles.current,
        { paddingLeft: space.sm + Math.min(level, MAX_INDENTS) * space.lg },
      ]}
    >
      <Text
        variant={level === 0 ? 'strong' : 'body'}
        tone={isCurrent ? 'primary' : 'text'}
        numberOfLines={3}
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="small" tone={isCurrent ? 'primary' : 'muted'}>
        {page}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  waiting: { flex: 1 },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    marginHorizontal: space.sm,
    padding: space.sm,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.primaryTint },
  title: { flex: 1 },
}));
