import { isHiddenFromAccessibility, screen } from 'expo-router/testing-library';

/** Every exposed element that takes a press, whether or not it has a role. */
export function listControls() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && Boolean(props.onClick ?? props.onPress),
  ).filter((element) => !isHiddenFromAccessibility(element));
}

export function isInsideScrollView({ parent }) {
  return parent !== null && (parent.type === 'RCTScrollView' || isInsideScrollView(parent));
}
