import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, ListRow } from "@/components/ui";
import { RADIUS, SPACE, usePalette } from "@/theme";
import type { PlaceRow, RowGroup } from "./place-rows";

type Item = { heading: string } | { heading?: undefined; row: PlaceRow; isFirst: boolean; isLast: boolean };

interface Props {
  groups: readonly RowGroup[];
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown when no group has a row. */
  empty?: ReactElement;
}

function itemsOf({ title, rows }: RowGroup): Item[] {
  const items = rows.map((row, i) => ({ row, isFirst: i === 0, isLast: i === rows.length - 1 }));
  return title && rows.length > 0 ? [{ heading: title }, ...items] : items;
}

/** Each group reads as one card, though its rows are recycled one by one. */
export function GroupedList({ groups, header, footer, empty }: Props): ReactElement {
  const { raised } = usePalette();
  const renderItem = ({ item }: { item: Item }): ReactElement =>
    item.heading !== undefined ? (
      <AppText role="heading" variant="label" tone="accentText" style={styles.heading}>
        {item.heading}
      </AppText>
    ) : (
      <View
        style={[
          styles.row,
          { backgroundColor: raised },
          item.isFirst && styles.first,
          item.isLast && styles.last,
        ]}
      >
        <ListRow {...item.row} />
      </View>
    );
  return (
    <FlashList
      data={groups.flatMap(itemsOf)}
      renderItem={renderItem}
      getItemType={(item) => (item.heading === undefined ? "row" : "heading")}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      // New results replace the old ones from the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  row: { paddingHorizontal: SPACE.md },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, paddingTop: SPACE.xs },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: SPACE.xs,
    marginBottom: SPACE.md,
  },
});
