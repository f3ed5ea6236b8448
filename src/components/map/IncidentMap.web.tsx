// react-native-maps has no browser support.
export { OutlineMap as IncidentMap } from './outline/OutlineMap';
