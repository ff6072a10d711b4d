import type MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { SFSymbol } from 'expo-symbols';

/** Each icon as an SF Symbol for iOS and a Material icon for everywhere else. */
export const ICONS = {
  add: ['plus', 'add'],
  alphabet: ['textformat.abc', 'sort-by-alpha'],
  arrowDown: ['arrow.down', 'arrow-downward'],
  arrowUp: ['arrow.up', 'arrow-upward'],
  back: ['chevron.left', 'arrow-back'],
  badge: ['checkmark.seal', 'verified'],
  book: ['book', 'menu-book'],
  bookmark: ['bookmark', 'bookmark-border'],
  bookmarkFilled: ['bookmark.fill', 'bookmark'],
  check: ['checkmark', 'check'],
  checkCircle: ['checkmark.circle.fill', 'check-circle'],
  chevronDown: ['chevron.down', 'expand-more'],
  chevronRight: ['chevron.right', 'chevron-right'],
  chevronUp: ['chevron.up', 'expand-less'],
  circle: ['circle', 'radio-button-unchecked'],
  clear: ['xmark.circle.fill', 'cancel'],
  close: ['xmark', 'close'],
  cloud: ['icloud', 'cloud-queue'],
  cloudOff: ['icloud.slash', 'cloud-off'],
  compass: ['safari', 'explore'],
  contents: ['list.bullet', 'format-list-bulleted'],
  copy: ['doc.on.doc', 'content-copy'],
  crop: ['crop', 'crop'],
  delete: ['trash', 'delete-outline'],
  download: ['icloud.and.arrow.down', 'cloud-download'],
  drag: ['hand.draw', 'drag-indicator'],
  edit: ['pencil', 'edit'],
  error: ['exclamationmark.circle', 'error-outline'],
  file: ['doc', 'insert-drive-file'],
  filter: ['line.3.horizontal.decrease', 'filter-list'],
  folder: ['folder', 'folder-open'],
  ghost: ['square.dashed', 'hide-source'],
  grid: ['square.grid.2x2', 'grid-view'],
  highlight: ['highlighter', 'border-color'],
  history: ['clock.fill', 'watch-later'],
  image: ['photo', 'image'],
  import: ['square.and.arrow.down', 'save-alt'],
  info: ['info.circle', 'info-outline'],
  library: ['books.vertical.fill', 'collections-bookmark'],
  link: ['link', 'link'],
  magic: ['wand.and.stars', 'auto-fix-high'],
  menu: ['line.3.horizontal', 'menu'],
  more: ['ellipsis', 'more-horiz'],
  notes: ['note.text', 'sticky-note-2'],
  pages: ['rectangle.portrait.on.rectangle.portrait', 'filter-none'],
  refresh: ['arrow.clockwise', 'refresh'],
  restore: ['clock.arrow.circlepath', 'settings-backup-restore'],
  rules: ['text.badge.checkmark', 'rule'],
  scanText: ['text.viewfinder', 'document-scanner'],
  search: ['magnifyingglass', 'search'],
  sections: ['rectangle.grid.1x2', 'view-agenda'],
  select: ['checkmark.circle', 'check-circle-outline'],
  settings: ['gearshape.fill', 'settings'],
  share: ['square.and.arrow.up', 'ios-share'],
  sliders: ['slider.horizontal.3', 'tune'],
  storage: ['internaldrive', 'storage'],
  undo: ['arrow.uturn.backward', 'undo'],
  warning: ['exclamationmark.triangle', 'warning-amber'],
} as const satisfies Record<string, [SFSymbol, keyof typeof MaterialIcons.glyphMap]>;

export type IconName = keyof typeof ICONS;

export interface IconProps {
  name: IconName;
  size?: number;
  color: string;
}
