// react-native-maps has no web version.
export { RouteDiagram as StreetMap } from './RouteDiagram';
