import { screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';

/** Replaces the mounted strip's native rasteriser. The exported "PNG" lists the strip's images. */
export function mockStripExport() {
  const strip = screen.getByRole('img', { name: /^Sequence photo/ });
  const { instance } = strip.findByType(Svg);
  return jest.spyOn(instance, 'toDataURL').mockImplementation(callback => {
    const uris = screen.queryAllByTestId('sequence-image').map(image => image.props.src.uri);
    callback(btoa(JSON.stringify(uris)));
  });
}

/** Returns the frame indexes in an exported strip, which the fake decoder writes into each image. */
export function readExportedFrames(bytes: Buffer): number[] {
  const uris = JSON.parse(bytes.toString());
  return uris.map(uri => Number(atob(uri.split(',')[1]).replace('frame ', '')));
}
