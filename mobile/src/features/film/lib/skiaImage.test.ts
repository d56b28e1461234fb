import { renderOffscreen } from './skiaImage';

test('throws when the GPU has executed no drawing command', () => {
  expect(() => renderOffscreen(8, 8, jest.fn())).toThrow(
    'The 8x8 GPU surface is blank',
  );
});
