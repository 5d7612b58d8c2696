import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/layout";
import type { Phrase } from "../domain/content";
import { useOpenPhrase } from "../hooks/useOpenPhrase";
import { SectionLabel } from "./AppText";
import { PhraseRow } from "./PhraseRow";

export interface PhraseListHeading {
  id: string;
  title: string;
  action?: ReactElement;
}

export type PhraseListItem = Phrase | PhraseListHeading;

interface PhraseListProps {
  items: PhraseListItem[];
  /** A new value scrolls the list back to the top. */
  scrollKey?: string;
  /** Runs when a phrase is opened or played. */
  onUsePhrase?(): void;
}

function isHeading(item: PhraseListItem): item is PhraseListHeading {
  return "title" in item;
}

const getItemKey = (item: PhraseListItem): string => item.id;
const getItemType = (item: PhraseListItem): string => (isHeading(item) ? "heading" : "phrase");

/** New search results must appear at the top, which FlashList's scroll anchoring would prevent. */
const NO_SCROLL_ANCHORING = { disabled: true };

export function PhraseList({ items, scrollKey, onUsePhrase }: PhraseListProps): ReactElement {
  const openPhrase = useOpenPhrase(onUsePhrase);
  const listRef = useRef<FlashListRef<PhraseListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const renderItem = useCallback<ListRenderItem<PhraseListItem>>(
    ({ item }) =>
      isHeading(item) ? (
        <View style={styles.heading}>
          <View style={styles.headingTitle}>
            <SectionLabel>{item.title}</SectionLabel>
          </View>
          {item.action}
        </View>
      ) : (
        <View style={styles.row}>
          <PhraseRow phrase={item} onOpen={openPhrase} onPlay={onUsePhrase} />
        </View>
      ),
    [onUsePhrase, openPhrase],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: 6 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12, paddingBottom: SPACING.gap },
  headingTitle: { flex: 1 },
  row: { paddingBottom: SPACING.gap },
});
