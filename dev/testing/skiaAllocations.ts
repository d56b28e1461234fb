import { Skia } from '@shopify/react-native-skia';

type SkiaMembers = Record<string, (...parameters: unknown[]) => unknown>;

const FACTORY_NAME_PATTERN = /^(make|from|Paint$|Matrix$|PictureRecorder$)/i;

/** Counts the objects that Skia's factories create from now on, and lists those not disposed of. */
export function recordSkiaAllocations() {
  const allocations = {
    totalCount: 0,
    liveObjects: new Map<unknown, string>(),
  };

  function interceptCalls(
    owner: SkiaMembers,
    name: string,
    onResult: (result: unknown) => void,
  ) {
    const method = owner[name];
    owner[name] = (...parameters) => {
      const result = method?.apply(owner, parameters);
      onResult(result);
      return result;
    };
  }

  function interceptFactories(owner: SkiaMembers) {
    const names = [owner, Object.getPrototypeOf(owner)].flatMap(
      Object.getOwnPropertyNames,
    );
    for (const name of names.filter(candidate =>
      FACTORY_NAME_PATTERN.test(candidate),
    )) {
      interceptCalls(owner, name, result => {
        if (result) {
          const object = result as SkiaMembers;
          allocations.totalCount += 1;
          allocations.liveObjects.set(object, name);
          interceptCalls(object, 'dispose', () =>
            allocations.liveObjects.delete(object),
          );
          interceptFactories(object);
        }
      });
    }
  }

  [Skia, ...Object.values(Skia)].forEach(interceptFactories);
  return allocations;
}
