import { useEffect, useEffectEvent, type ComponentClass } from 'react';
import {
  StyleSheet,
  type ImageLoadEvent,
  type ImageProps,
  type LayoutChangeEvent,
  type MeasureOnSuccessCallback,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const DEFAULT_VIEW_HEIGHT = 64;

const nativeTags = new WeakMap<object, number>();
let nextNativeTag = 1;

/** The test renderer creates no native views, so each component instance gets a tag of its own. */
export function findNodeHandle(instance: object | number | null) {
  if (!instance || typeof instance === 'number') {
    return instance;
  }
  if (!nativeTags.has(instance)) {
    nativeTags.set(instance, nextNativeTag++);
  }
  return nativeTags.get(instance);
}

/** Jest has no layout engine: a view has its styled size, fills the window, or is one row high. */
function estimateSize({ style }: ViewProps, isScrollView: boolean) {
  const { width, height, flex, top, bottom } = StyleSheet.flatten(style) ?? {};
  const fillsWindow =
    isScrollView || flex === 1 || (top !== undefined && bottom !== undefined);
  const defaultHeight = fillsWindow ? WINDOW.height : DEFAULT_VIEW_HEIGHT;
  return {
    width: typeof width === 'number' ? width : WINDOW.width,
    height: typeof height === 'number' ? height : defaultHeight,
  };
}

function MountEffect({ onMount }: { onMount: () => void }) {
  const handleMount = useEffectEvent(onMount);
  useEffect(() => {
    handleMount();
  }, []);
  return null;
}

/** Adds onLayout and measure to a mock of the preset. Lists and sheets show nothing without them. */
export function addLayoutEvents(
  MockView: ComponentClass<ScrollViewProps>,
  { isScrollView }: { isScrollView: boolean },
) {
  return class extends MockView {
    measure(callback: MeasureOnSuccessCallback) {
      const { width, height } = estimateSize(this.props, isScrollView);
      callback(0, 0, width, height, 0, 0);
    }

    emitLayout = () => {
      const layout = { x: 0, y: 0, ...estimateSize(this.props, isScrollView) };
      const event = { nativeEvent: { layout }, persist() {} };
      this.props.onLayout?.(event as LayoutChangeEvent);
      this.props.onContentSizeChange?.(layout.width, layout.height);
    };

    override render() {
      return (
        <>
          {super.render()}
          {(isScrollView || this.props.onLayout) && (
            <MountEffect onMount={this.emitLayout} />
          )}
        </>
      );
    }
  };
}

/** Makes the preset's Image report a successful load of each source. */
export function addLoadEvents(MockImage: ComponentClass<ImageProps>) {
  return class extends MockImage {
    emitLoad = () => {
      const { source, onLoad, onLoadEnd } = this.props;
      onLoad?.({ nativeEvent: { source } } as ImageLoadEvent);
      onLoadEnd?.();
    };

    override render() {
      const { source } = this.props;
      return (
        <>
          {super.render()}
          {source && (
            <MountEffect key={JSON.stringify(source)} onMount={this.emitLoad} />
          )}
        </>
      );
    }
  };
}
