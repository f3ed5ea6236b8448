// The root of the chunk that holds the geometry. With one chunk per view, the bundler would move
// what they share into the app's first load.
export { MapArea } from './MapArea';
export { MiniMapCanvas } from './MiniMapCanvas';
