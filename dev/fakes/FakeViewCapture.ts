import type { SkImage } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import type { ViewCapture } from '../../mobile/src/device/images';
import { decodeImage } from '../../mobile/src/features/film/lib/skiaImage';
import type { FakeFileStore } from './FakeFileStore';
import { createSolidJpeg, resizeToJpeg } from './jpegImages';
import { writeTemporaryJpeg } from './writeTemporaryJpeg';

/** The members of react-test-renderer's ReactTestInstance that this file reads. */
interface TestNode {
  type: unknown;
  instance: unknown;
  props: { 'aria-label'?: string; image?: SkImage; source?: { uri?: string } };
  children: (TestNode | string)[];
  findAll(predicate: (node: TestNode) => boolean): TestNode[];
}

/**
 * Jest has no layout or text engine. The JPEG therefore holds only the view's first image, scaled
 * to the requested size, and `captures` records the view's texts and labels.
 */
export class FakeViewCapture implements ViewCapture {
  readonly captures: { path: string; texts: string[]; labels: string[] }[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  captureView: ViewCapture['captureView'] = async (viewRef, size) => {
    const root: TestNode = screen.UNSAFE_root;
    const [view] = root.findAll(node => node.instance === viewRef.current);
    if (!viewRef.current || !view) {
      throw new Error('viewRef must refer to a mounted view');
    }
    const hostNodes = view.findAll(node => typeof node.type === 'string');
    const texts = hostNodes.flatMap(node =>
      node.children.filter(child => typeof child === 'string'),
    );
    const labels = hostNodes.flatMap(node => node.props['aria-label'] ?? []);
    const image = this.findImage(view);
    const path = await writeTemporaryJpeg(
      this.fileStore,
      image ? resizeToJpeg(image, size) : createSolidJpeg('black', size),
    );
    this.captures.push({ path, texts, labels });
    return path;
  };

  private findImage(view: TestNode): SkImage | undefined {
    const [node] = view.findAll(
      ({ type }) => type === Image || type === 'skImage',
    );
    const uri = node?.props.source?.uri;
    return uri
      ? decodeImage(this.fileStore.readUriAsBase64(uri))
      : node?.props.image;
  }
}
