import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";
import { getContrast, MIN_TEXT_CONTRAST } from "./contrast";
import { CONTROL_ROLE } from "./controls";

/** What i18n-js or a template leaves in place of a missing message or value. */
const MISSING_TEXT_PATTERN = /\[missing|%\{|\*\*|undefined|NaN|\[object/;

interface DisplayedElement {
  element: ReactTestInstance;
  /** The background colours from the root to the element. */
  backgrounds: string[];
}

const getStyle = (element: ReactTestInstance) => StyleSheet.flatten(element.props.style) ?? {};
const getLabel = ({ props }: ReactTestInstance) => props["aria-label"] ?? props.accessibilityLabel;

function listDisplayedElements() {
  const cache = new WeakMap();
  function visitElement(
    element: ReactTestInstance | string,
    inherited: string[],
  ): DisplayedElement[] {
    if (typeof element === "string") return [];
    const isHost = typeof element.type === "string";
    if (isHost && isHiddenFromAccessibility(element, { cache })) return [];
    const background = isHost && getStyle(element).backgroundColor;
    const backgrounds = background ? [...inherited, background] : inherited;
    const descendants = element.children.flatMap((child) => visitElement(child, backgrounds));
    return isHost ? [{ element, backgrounds }, ...descendants] : descendants;
  }
  return visitElement(screen.root, []);
}

function getOwnText(element: ReactTestInstance) {
  return element.children.filter((child) => typeof child === "string").join("");
}

function getText(element: ReactTestInstance | string): string {
  if (typeof element === "string") return element;
  return element.props["aria-hidden"] ? "" : element.children.map(getText).join("");
}

function listElementProblems({ element, backgrounds }: DisplayedElement) {
  const { props } = element;
  const isPressable = props.onClick !== undefined;
  const isField = props.onChangeText !== undefined;
  const name = isPressable ? (getLabel(element) ?? getText(element)) : getLabel(element);
  const text = getOwnText(element);
  const { color } = getStyle(element);
  return [
    isPressable && !CONTROL_ROLE.test(props.role ?? props.accessibilityRole) && `no role: ${name}`,
    (isPressable || isField) && !name?.trim() && "a control has no label",
    ...[text, name, props.placeholder].map(
      (value) => value && MISSING_TEXT_PATTERN.test(value) && `missing text: ${value}`,
    ),
    text.trim() &&
      color &&
      getContrast(color, backgrounds) < MIN_TEXT_CONTRAST &&
      `low contrast: "${text}" in ${color} on ${backgrounds.at(-1)}`,
  ].filter(Boolean);
}

/** Checks the roles, labels, texts and text contrast of everything that is on display. */
export function listScreenProblems() {
  const elements = listDisplayedElements();
  expect(elements.some(({ element }) => element.props.onClick)).toBe(true);
  return elements.flatMap(listElementProblems);
}
