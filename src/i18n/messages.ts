import type { en } from "./en";

/** Chinese, Japanese and Korean have no singular form. */
interface PluralMessage {
  one?: string;
  other: string;
}

type MessageTree<Node> = Node extends string
  ? string
  : Node extends PluralMessage
    ? PluralMessage
    : { [Name in keyof Node]: MessageTree<Node[Name]> };

type KeyPath<Node> = {
  [Name in keyof Node & string]: Node[Name] extends string | PluralMessage
    ? Name
    : `${Name}.${KeyPath<Node[Name]>}`;
}[keyof Node & string];

/** The shape of the English messages, which every language must match. */
export type Messages = MessageTree<typeof en>;
export type MessageKey = KeyPath<typeof en>;
