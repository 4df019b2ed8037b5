const isHidden = element =>
  Boolean(element) && (element.props['aria-hidden'] === true || isHidden(element.parent));

const hasLabel = ({ props }) => Boolean(props['aria-label'] ?? props.accessibilityLabel);

const hasRole = ({ props }) => Boolean(props.role ?? props.accessibilityRole);

// `Pressable` and the touchables give their host view an `onClick` handler.
const isPressable = ({ props }) => Boolean(props.onClick ?? props.onPress);

const isInput = ({ type }) => type === 'TextInput' || type === 'RCTSwitch';

const getTextContent = element =>
  typeof element === 'string' ? element : element.children.map(getTextContent).join('');

/**
 * Returns a description of each pressable under `root` that lacks a role or a label, and of each
 * input that lacks a label. An input's role follows from its type.
 */
export const findUnlabelledControls = root =>
  root
    .findAll(element => typeof element.type === 'string' && !isHidden(element))
    .filter(element =>
      isInput(element)
        ? !hasLabel(element)
        : isPressable(element) && !(hasRole(element) && hasLabel(element))
    )
    .map(element => `${element.type}: ${element.props.placeholder ?? getTextContent(element)}`);
