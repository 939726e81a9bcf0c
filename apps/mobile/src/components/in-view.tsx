import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { createContext, use, useState, type ReactNode } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** A list draws rows before they arrive. This says whether the one around us has. */
export const InView = createContext(true);
export const useInView = () => use(InView);

type Place = number | 'header';

/** Rows that are only flung past are not worth a download. */
const VIEWABILITY = { minimumViewTime: 60, itemVisiblePercentThreshold: 1 };

function createViewport() {
  const showing = observable.set<Place>(['header']);
  const show = (place: Place, isShowing: boolean) =>
    runInAction(() => (isShowing ? showing.add(place) : showing.delete(place)));
  let headerHeight = Infinity;
  return {
    showing,
    onHeaderLayout: (event: LayoutChangeEvent) => {
      headerHeight = event.nativeEvent.layout.height;
    },
    listProps: {
      viewabilityConfig: VIEWABILITY,
      onViewableItemsChanged({ viewableItems }: { viewableItems: { index: number | null }[] }) {
        const rows = viewableItems.flatMap(({ index }) => index ?? []);
        runInAction(() => showing.replace(showing.has('header') ? ['header', ...rows] : rows));
      },
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        show('header', nativeEvent.contentOffset.y < headerHeight);
      },
    },
  };
}

/** Follows which places of one list are on screen. */
export const useViewport = () => useState(createViewport)[0];

interface PlacedProps {
  viewport: ReturnType<typeof createViewport>;
  place: Place;
  children: ReactNode;
}

export const Placed = observer(function Placed({ viewport, place, children }: PlacedProps) {
  return <InView value={viewport.showing.has(place)}>{children}</InView>;
});
