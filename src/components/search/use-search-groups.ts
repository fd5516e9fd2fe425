import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import {
  deviceEntryRow,
  placeRow,
  resultRow,
  type RowGroup,
  savedRow,
  savedTitle,
} from "@/components/places/place-rows";
import { openPlaceText } from "@/components/places/open-destination";
import { useMapQuery } from "@/components/places/use-map-query";
import { usePositionAtOpening } from "@/components/places/use-position-at-opening";
import { useOnlinePlaces } from "@/hooks/queries/use-online-places";
import { useMessages } from "@/i18n";
import { searchMessages } from "@/i18n/places";
import { distanceM } from "@/lib/geo/coordinates";
import { isLinkOrCode } from "@/lib/links/locate-text";
import { listFilter } from "@/lib/search/list-filter";
import { listContactAddresses } from "@/platform/contacts/contacts";
import { usePlacesStore } from "@/store/places/places-store";

export interface SearchGroups {
  groups: RowGroup[];
  isOnlineGroupMissing: boolean;
  isSettled: boolean;
  /** Set when the map could not be searched. */
  retry?: () => void;
}

/** Searched while the field is empty, so that the first keystroke does not pay for opening the index. */
const WARM_UP_TEXT = "rua sete 10 centro";
const OWN_ROWS = 3;
/** The first group is cut to this, so that the second shows without a long scroll. */
const LEADING_ROWS = 8;
const SAME_PLACE_M = 50;

export function useSearchGroups(typed: string): SearchGroups {
  const { groups: titles, openLink } = useMessages(searchMessages);
  const near = usePositionAtOpening();
  const { saved, recents } = usePlacesStore();
  const isLink = isLinkOrCode(typed);
  const text = isLink ? "" : typed.trim();
  const offline = useMapQuery(
    ["search", text, near],
    async (engine, signal) => {
      const found = await engine?.search({ text: text || WARM_UP_TEXT, near }, signal);
      return text && found ? found : [];
    },
    { placeholderData: (previous) => previous },
  );
  const online = useOnlinePlaces(text, near);
  // Each keystroke asks again; until that is answered the note stays as it was, or it would flicker.
  const [isOnlineGroupMissing, setIsOnlineGroupMissing] = useState(false);
  if (online.status !== "loading" && isOnlineGroupMissing !== (online.status === "unavailable")) {
    setIsOnlineGroupMissing(!isOnlineGroupMissing);
  }
  const { data: contacts } = useQuery({
    queryKey: ["contacts", "unasked"],
    queryFn: () => listContactAddresses({ mayAsk: false }),
  });
  const filters = {
    contacts: useMemo(
      () => listFilter(Array.isArray(contacts) ? contacts : [], (entry) => entry.name),
      [contacts],
    ),
    recents: useMemo(() => listFilter(recents, ({ place }) => `${place.name} ${place.address}`), [recents]),
    saved: useMemo(() => listFilter(saved, (entry) => `${savedTitle(entry)} ${entry.place.name}`), [saved]),
  };

  if (isLink) {
    const row = {
      title: openLink,
      icon: "link",
      testID: "search-result",
      onPress: () => openPlaceText({ text: typed, source: "link" }),
    } as const;
    return { groups: [{ title: titles.link, rows: [row] }], isOnlineGroupMissing: false, isSettled: true };
  }

  const ownCount = text ? OWN_ROWS : undefined;
  const own: RowGroup[] = [
    {
      title: titles.saved,
      rows: filters
        .saved(text)
        .slice(0, OWN_ROWS)
        .map((entry) => savedRow(entry, near)),
    },
    {
      title: titles.recents,
      rows: filters
        .recents(text)
        .slice(0, ownCount)
        .map(({ place }) => placeRow(place, "time", near)),
    },
  ];
  if (!text) return { groups: own, isOnlineGroupMissing: false, isSettled: true };

  const results = offline.data ?? [];
  const addresses = { title: titles.addresses, results: results.filter(({ kind }) => kind !== "place") };
  const places = { title: titles.places, results: results.filter(({ kind }) => kind === "place") };
  // The group with the best result leads, so that the first row is always the best one.
  const fromMap = (results[0]?.kind === "place" ? [places, addresses] : [addresses, places]).map(
    (group, i, both) => ({
      title: group.title,
      rows: group.results
        .slice(0, i === 0 && both[1].results.length > 0 ? LEADING_ROWS : undefined)
        .map((result) => resultRow(result, near)),
    }),
  );
  const onlineRows = online.places
    .filter(
      (place) =>
        !results.some((result) => result.name === place.name && distanceM(result, place) < SAME_PLACE_M),
    )
    .map((place) => placeRow({ ...place, source: "online", externalId: place.id }, "globe-outline", near));
  const contactRows = filters
    .contacts(text)
    .slice(0, OWN_ROWS)
    .map((entry) => deviceEntryRow(entry, "contact"));
  return {
    groups: [
      ...own,
      { title: titles.contacts, rows: contactRows },
      ...fromMap,
      { title: titles.online, rows: onlineRows },
    ],
    isOnlineGroupMissing,
    isSettled: !offline.isFetching,
    retry: offline.isError ? () => void offline.refetch() : undefined,
  };
}
