import { render } from '@testing-library/react-native';
import { Pressable, Text, TextInput, View } from 'react-native';

import { listAccessibilityViolations } from '../../dev/testing/app/accessibilityAudit';

function auditElement(element) {
  return listAccessibilityViolations(render(element).root);
}

test('reports a control without a role', () => {
  expect(auditElement(<Pressable aria-label="Post" />)).toEqual([
    'Control "Post" has no role',
  ]);
});

test('reports a field without a label', () => {
  expect(auditElement(<TextInput />)).toEqual(['Control "" has no label']);
});

test('reports a label that lacks the visible text', () => {
  const button = (
    <Pressable role="button" aria-label="Submit">
      <Text>Post</Text>
    </Pressable>
  );

  expect(auditElement(button)).toEqual([
    'Control "Submit" lacks its visible text "Post"',
  ]);
});

test('reports a control inside an accessible element', () => {
  const card = (
    <View accessible>
      <Pressable role="button" aria-label="Post" />
    </View>
  );

  expect(auditElement(card)).toEqual([
    'Control "Post" is inside an accessible element',
  ]);
});
