import { runInDisposalScope } from './disposalScope';

test('disposes of a tracked object after the operation', () => {
  const object = { dispose: jest.fn() };

  const disposalCountInScope = runInDisposalScope(
    trackObject => trackObject(object).dispose.mock.calls.length,
  );

  expect(disposalCountInScope).toBe(0);
  expect(object.dispose).toHaveBeenCalledTimes(1);
});

test('disposes of earlier objects when a factory returns null', () => {
  const object = { dispose: jest.fn() };

  expect(() =>
    runInDisposalScope(trackObject => [trackObject(object), trackObject(null)]),
  ).toThrow('Skia factory returned null');
  expect(object.dispose).toHaveBeenCalledTimes(1);
});
