import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

type Element = typeof screen.root;

const CONTROL_ROLE = /^(button|link|checkbox|radio|switch|tab|slider|adjustable)$/;
const NON_BLANK = /\S/;

function isTextInput({ type }: Element): boolean {
  return String(type) === 'TextInput';
}

/** A Pressable's host view has `onClick`, and a pressable Text keeps `onPress`. */
function isControl(element: Element): boolean {
  const { onClick, onPress, onChange, onAccessibilityAction } = element.props;
  const hasHandler = Boolean(onClick ?? onPress ?? onChange ?? onAccessibilityAction);
  return typeof element.type === 'string' && (hasHandler || isTextInput(element));
}

/** A field's box only passes a tap on to its input. */
function isFieldBox(element: Element): boolean {
  return element.props.accessible === false && element.findAll(isTextInput).length > 0;
}

function formatControl(element: Element): string {
  const {
    accessibilityLabel,
    'aria-label': label = accessibilityLabel,
    placeholder,
  } = element.props;
  const [firstText] = element.findAll(({ props }) => typeof props.children === 'string');
  return `${String(element.type)} "${label ?? placeholder ?? firstText?.props.children ?? ''}"`;
}

/** Describes each control on screen that lacks a role or a name. An input has an implicit role. */
export function listInaccessibleControls(): string[] {
  const accessibleControls = new Set([
    ...screen.queryAllByRole(CONTROL_ROLE, { name: NON_BLANK }),
    ...screen.queryAllByLabelText(NON_BLANK).filter(isTextInput),
  ]);
  return screen.UNSAFE_root.findAll(isControl)
    .filter((control) => !isHiddenFromAccessibility(control) && !isFieldBox(control))
    .filter((control) => !accessibleControls.has(control))
    .map(formatControl);
}
