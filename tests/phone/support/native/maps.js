// Like the real map, this one says when it is ready, and reports each region that it is sent to.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');

  class MapView extends Component {
    state = { shownRegion: this.props.initialRegion };

    componentDidMount() {
      this.props.onMapReady?.();
    }

    animateToRegion(shownRegion) {
      this.setState({ shownRegion });
      this.props.onRegionChangeComplete?.(shownRegion, { isGesture: false });
    }

    render() {
      return createElement('MapView', { ...this.props, ...this.state });
    }
  }

  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline', PROVIDER_GOOGLE: 'google' };
});
