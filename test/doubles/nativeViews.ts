import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/**
 * Whether a view's children stay inside it on a phone, by the rule in React Native's ViewShadowNode.cpp. Any other
 * view is flattened: its children move up to the nearest ancestor that holds its own.
 */
function holdsChildren({ type, props }: ReactTestInstance): boolean {
  if (type !== 'View') return typeof type === 'string';
  const style = StyleSheet.flatten(props.style) ?? {};
  return Boolean(
    props.collapsable === false ||
    props.accessible ||
    props['aria-hidden'] ||
    props.accessibilityViewIsModal ||
    ['none', 'box-only'].includes(style.pointerEvents) ||
    (style.opacity ?? 1) !== 1 ||
    style.overflow === 'hidden' ||
    style.transform ||
    Object.keys(props).some((name) => /^on(?:Touch|Pointer|.*Responder)/.test(name) && props[name]),
  );
}

/** The native views that an element lies in, the nearest first. If one comes or goes, the element is mounted anew. */
export function nativeAncestorsOf({ parent }: ReactTestInstance): ReactTestInstance[] {
  if (!parent) return [];
  return [...(holdsChildren(parent) ? [parent] : []), ...nativeAncestorsOf(parent)];
}

/** VoiceOver's two-finger scrub, which goes up the native views from the focused one. */
export function escapeFrom(focused: ReactTestInstance): void {
  nativeAncestorsOf(focused)
    .find(({ props }) => props.onAccessibilityEscape)
    ?.props.onAccessibilityEscape();
}
