import { Component } from 'react';
import { View } from 'react-native';

/** Receives (methodName, ...args) for every camera method. */
export const cameraCommand = jest.fn();

/** Replaces react-native-maps. A class, like the original, so that its ref is one instance per mount. */
export default class NativeMapView extends Component {
  setCamera = (...args) => cameraCommand('setCamera', ...args);
  animateCamera = (...args) => cameraCommand('animateCamera', ...args);
  animateToRegion = (...args) => cameraCommand('animateToRegion', ...args);

  render() {
    return <View testID="native-map" {...this.props} />;
  }
}

export function Marker(props) {
  return <View testID="native-marker" {...props} />;
}
