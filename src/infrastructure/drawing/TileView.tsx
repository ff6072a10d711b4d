export { TileImage as TileView } from './TileImage';
