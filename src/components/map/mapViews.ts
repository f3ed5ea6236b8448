// The root of the chunk that holds the geometry and the sheet, gesture and animation libraries.
// With one chunk per view, the bundler would move what they share into the app's first load.
export { MapPane } from './MapPane';
export { MiniMapCanvas } from './MiniMapCanvas';
export { MapWithSheet } from './sheet/MapWithSheet';
