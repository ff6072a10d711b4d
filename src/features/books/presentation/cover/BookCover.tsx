import { Image } from 'expo-image';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/src/infrastructure/store/state';
import { usePalette } from '@/src/infrastructure/theme/theme';
import { clamp } from '@/src/shared/numbers';

import { recheckCover } from '../../data/covers';
import { isFileAbsent, type Book } from '../../domain/book';
import { COVER_ASPECT, shadowDepth } from '../../domain/cover';
import { StandIn } from './StandIn';
import { useCover } from './useCover';
import { useStoredUri } from './useStoredUri';

/** Past these, a cover would be a sliver that no badge fits on. */
const ASPECTS = { min: 0.4, max: 2.5 };
/** Of the cover's width. */
const STACK_STEP = 0.04;

export const coverRadius = (width: number) => clamp(width / 20, 2, 8);

interface PictureProps {
  path: string;
  faded: boolean;
  onAspect?: (aspect: number) => void;
  onFailure: () => void;
}

function Picture({ path, faded, onAspect, onFailure }: PictureProps) {
  const uri = useStoredUri(path, onFailure);
  return (
    <Image
      testID="cover-picture"
      accessibilityLabel=""
      source={uri}
      recyclingKey={path}
      cachePolicy="memory"
      draggable={false}
      onLoad={onAspect && (({ source }) => onAspect(source.width / source.height))}
      onError={onFailure}
      style={[styles.picture, faded && styles.faded]}
    />
  );
}

interface BookCoverProps extends PropsWithChildren {
  book: Book;
  width: number;
  /** The edges of further books show behind it. */
  stacked?: boolean;
}

/** A cover in its own shape, standing on the floor of a 2:3 box. Its children are drawn over it. */
export function BookCover({ book, width, stacked = false, children }: BookCoverProps) {
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const cover = useCover(book);
  const [measured, setMeasured] = useState<{ path: string; aspect: number } | null>(null);
  const [brokenPath, setBrokenPath] = useState<string | null>(null);

  const path = book.customCover ?? cover?.path;
  const shown = path !== undefined && path !== brokenPath;
  // Again once the book has its file, from which a lost picture can be drawn.
  useEffect(() => {
    if (path === brokenPath) void dispatch(recheckCover(book.id));
  }, [path, brokenPath, book.id, book.localPath, dispatch]);
  const known = book.customCover === null ? cover : measured;
  const aspect = shown && known?.path === path ? clamp(known.aspect, ASPECTS.min, ASPECTS.max) : COVER_ASPECT;
  const height = width / COVER_ASPECT;
  const depth = shadowDepth(book.pageCount);
  const face = {
    width: Math.min(width, height * aspect),
    height: Math.min(height - (stacked ? 2 * width * STACK_STEP : 0), width / aspect),
    borderRadius: coverRadius(width),
    backgroundColor: colors.input,
    // The hard layer is the block of pages, which shows on a dark ground too.
    boxShadow: `0 ${depth}px 0 ${colors.track}, 0 ${depth}px ${2 * depth + 2}px rgba(0, 0, 0, 0.24)`,
  };

  return (
    <View style={[styles.box, { width, height }]}>
      {stacked &&
        [2, 1].map((behind) => (
          <View
            key={behind}
            style={{
              position: 'absolute',
              bottom: face.height - face.borderRadius,
              width: face.width * (1 - behind / 8),
              height: face.borderRadius + behind * width * STACK_STEP,
              borderRadius: face.borderRadius,
              backgroundColor: colors.muted,
              opacity: 0.5 / behind,
            }}
          />
        ))}
      <View testID="cover-face" style={[styles.face, face]}>
        {shown ? (
          <Picture
            path={path}
            faded={isFileAbsent(book)}
            onAspect={book.customCover === null ? undefined : (aspect) => setMeasured({ path, aspect })}
            onFailure={() => setBrokenPath(path)}
          />
        ) : (
          <StandIn book={book} width={width} />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'flex-end' },
  face: { overflow: 'hidden' },
  picture: { flex: 1 },
  faded: { opacity: 0.5 },
});
