interface SkiaObject {
  dispose(): void;
}

/** Registers an object for disposal and returns it. Throws on the null of a failed Skia factory. */
export type TrackObject = <T extends SkiaObject>(object: T | null) => T;

/**
 * Runs operation and then disposes of every object that it tracked, also when it throws.
 * The garbage collector would otherwise keep tens of megabytes of pixels per photo.
 */
export function runInDisposalScope<Result>(
  operation: (trackObject: TrackObject) => Result,
): Result {
  const objects: SkiaObject[] = [];
  try {
    return operation(object => {
      if (object === null) {
        throw new Error('Skia factory returned null');
      }
      objects.push(object);
      return object;
    });
  } finally {
    objects.reverse().forEach(object => object.dispose());
  }
}
