import {
  applyBoostChange,
  describeBoosts,
  groupBoosts,
  selectBarGroups,
} from './boostGroups';

function createBoost(displayName, emoji) {
  return { userId: displayName, displayName, emoji };
}

function listBarEmojis(boosts, slotCount) {
  return selectBarGroups(groupBoosts(boosts, 'Rosa'), slotCount).map(
    group => group.emoji,
  );
}

test('describes boosts by emoji and first name', () => {
  const boosts = [
    createBoost('Sam Marin', '❤️'),
    createBoost('Kenji Mori', '🌊'),
    createBoost('Rosa', '❤️'),
  ];

  expect(describeBoosts(groupBoosts(boosts, 'Rosa'))).toBe(
    '3 reactions: heart from You and Sam, water wave from Kenji',
  );
});

test('replaces the last unused default with an emoji that a friend used', () => {
  expect(listBarEmojis([createBoost('Sam', '🌊')], 3)).toEqual([
    '❤️',
    '🔥',
    '🌊',
  ]);
});

test("keeps the viewer's own boost in a full bar", () => {
  const boosts = [
    createBoost('Sam', '❤️'),
    createBoost('Sam', '🔥'),
    createBoost('Rosa', '🌊'),
  ];

  expect(listBarEmojis(boosts, 2)).toEqual(['❤️', '🌊']);
});

test('does not duplicate a boost that the server has already confirmed', () => {
  const boosts = [createBoost('Rosa', '🔥')];

  expect(
    applyBoostChange(boosts, 'Rosa', { emoji: '🔥', isBoosted: true }),
  ).toHaveLength(1);
});
