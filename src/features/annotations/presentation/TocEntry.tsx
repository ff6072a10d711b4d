import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Destination } from '@/src/engine/protocol/values';
import { pageName, type PageLabels } from '@/src/features/books/domain/pageLabels';
import { useAnswer } from '@/src/infrastructure/engineClient/useAnswer';
import { t } from '@/src/infrastructure/localization';
import { radius, space } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { logged } from '@/src/shared/log';

import type { Contents } from '../data/contents';
import type { OutlineRow } from '../domain/outline';

const MAX_INDENTS = 6;

interface TocEntryProps {
  row: OutlineRow;
  contents: Contents;
  labels: PageLabels;
  isCurrent: boolean;
  onFollow: (destination: Destination) => void;
  onToggle: (position: number) => void;
}

export function TocEntry({ row, contents, labels, isCurrent, onFollow, onToggle }: TocEntryProps) {
  const styles = useStyles();
  const { position, level, unfolded } = row;
  const destination = useAnswer(String(position), () => contents.destinationOf(position)).answer;
  const title = row.title.trim() || t('annotations.toc.untitled');
  const page = destination && pageName(destination.page, labels);
  const follow = () =>
    contents
      .destinationOf(position)
      .then((found) => found && onFollow(found), logged('Following the contents'));
  return (
    <View style={[styles.row, isCurrent && styles.current]}>
      <Touchable
        testID="toc-entry"
        aria-label={
          page ? t(`annotations.toc.${isCurrent ? 'currentEntry' : 'entry'}`, { title, page }) : title
        }
        disabled={destination === null}
        onPress={follow}
        style={[styles.entry, { paddingLeft: space.sm + Math.min(level, MAX_INDENTS) * space.lg }]}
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
      {unfolded !== undefined && (
        <IconButton
          icon={unfolded ? 'chevronUp' : 'chevronDown'}
          tone="muted"
          aria-expanded={unfolded}
          label={t(`annotations.toc.${unfolded ? 'fold' : 'unfold'}`, { title })}
          onPress={() => onToggle(position)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    borderRadius: radius.control,
  },
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    padding: space.sm,
  },
  current: { backgroundColor: colors.primaryTint },
  title: { flex: 1 },
}));
