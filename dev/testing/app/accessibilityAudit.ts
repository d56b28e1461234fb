import {
  isHiddenFromAccessibility,
  type screen,
} from '@testing-library/react-native';

type Element = typeof screen.root;

const CONTROL_ROLES = [
  'adjustable',
  'button',
  'checkbox',
  'link',
  'radio',
  'switch',
  'tab',
];

function getHostType(element: Element): string | null {
  return typeof element.type === 'string' ? element.type : null;
}

function getRole({ props }: Element): string | undefined {
  return props.role ?? props.accessibilityRole;
}

function getLabel({ props }: Element): string | undefined {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function hasControlRole(element: Element): boolean {
  return (
    getHostType(element) === 'TextInput' ||
    CONTROL_ROLES.includes(getRole(element) ?? '')
  );
}

/** Pressable gives its view onClick. accessible={false} marks a mere container of the controls inside it. */
function isControl(element: Element): boolean {
  const { onClick, onPress, accessible } = element.props;
  const isPressable = Boolean(onClick ?? onPress);
  return (
    getHostType(element) !== null &&
    accessible !== false &&
    (isPressable || hasControlRole(element))
  );
}

function hasAccessibleAncestor({ parent }: Element): boolean {
  if (!parent) {
    return false;
  }
  const isAccessible = getHostType(parent) !== null && parent.props.accessible;
  return isAccessible || hasAccessibleAncestor(parent);
}

function getTextContent(node: Element | string): string {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

/** Keeps what a person can say: letters and digits, in lower case. */
function normalizeText(text: string): string {
  return (text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).join(' ');
}

function listVisibleTexts(control: Element): string[] {
  return control
    .findAll(element => getHostType(element) === 'Text')
    .filter(element => !isHiddenFromAccessibility(element))
    .map(getTextContent);
}

function listControlViolations(control: Element): string[] {
  const label = getLabel(control);
  const visibleTexts = listVisibleTexts(control);
  const violations: string[] = [];
  if (!hasControlRole(control)) {
    violations.push('has no role');
  }
  if (!label) {
    violations.push('has no label');
  }
  for (const text of visibleTexts) {
    if (label && !normalizeText(label).includes(normalizeText(text))) {
      violations.push(`lacks its visible text "${text}"`);
    }
  }
  if (hasAccessibleAncestor(control)) {
    violations.push('is inside an accessible element');
  }
  const name = label ?? visibleTexts.join(' ');
  return violations.map(violation => `Control "${name}" ${violation}`);
}

/** Describes each control under root that a screen reader or voice control cannot operate. */
export function listAccessibilityViolations(root: Element): string[] {
  return root
    .findAll(isControl)
    .filter(control => !isHiddenFromAccessibility(control))
    .flatMap(listControlViolations);
}
