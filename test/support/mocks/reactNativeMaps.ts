import { Component, createElement } from 'react';

export const Marker = 'Marker';
export const Polygon = 'Polygon';
export const PROVIDER_GOOGLE = 'google';

/** Shared by all instances. */
export const animateToRegion = jest.fn();

/** Like the library's view, it renders its children only after the `mapReady` event. */
export default class MapView extends Component {
  state = { isReady: false };
  animateToRegion = animateToRegion;
  handleMapReady = () => this.setState({ isReady: true }, this.props.onMapReady);

  render() {
    const { children, ...viewProps } = this.props;
    return createElement(
      'MapView',
      { ...viewProps, onMapReady: this.handleMapReady },
      this.state.isReady ? children : null,
    );
  }
}
