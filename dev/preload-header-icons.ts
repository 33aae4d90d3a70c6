import { Assets } from 'expo-router/react-navigation';

import { createElement } from './stand-ins/create-element';

/**
 * The browser's stack header requests its back arrow when it is first displayed, which fails
 * offline. A hidden element keeps each of the header's images in the document's memory.
 */
export function preloadHeaderIcons(): void {
  for (const asset of Assets) {
    if (typeof asset === 'object' && 'uri' in asset) {
      document.body.append(createElement('img', { src: asset.uri, hidden: true }));
    }
  }
}
