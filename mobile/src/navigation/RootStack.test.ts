import { applyMotionPreference } from './RootStack';

test('replaces a slide with a fade under reduced motion', () => {
  expect(
    applyMotionPreference({ animation: 'slide_from_bottom' }, true),
  ).toEqual({ animation: 'fade' });
});

test('adds no fade to a screen without a transition', () => {
  expect(applyMotionPreference({ animation: 'none' }, true)).toEqual({
    animation: 'none',
  });
});
