import { Component, createElement } from 'react';

export const Marker = 'Marker';
export const Polygon = 'Polygon';
export const PROVIDER_GOOGLE = 'google';

export default class MapView extends Component {
  render() {
    return createElement('MapView', this.props);
  }
}
