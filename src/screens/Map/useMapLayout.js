import { useMemo, useState } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

// Estimates for the first frame, before the views are measured.
const INITIAL_CONTROLS_HEIGHT = 104;
const INITIAL_CARD_HEIGHT = 240;

/** The map's logo and legal link, directly above the sheet. */
const ATTRIBUTION_HEIGHT = 36;
/** Room for the attribution and the map buttons, side by side or stacked. */
const MIN_MAP_HEIGHT = 90;
const MIN_MAP_HEIGHT_FOR_STACKED_BUTTONS = 220;
/** When the card and the map do not both fit, the card still gets this share of the screen. */
const MIN_CARD_SHARE = 0.4;

/** Divides the screen's height among the controls at the top, the visible map and the sheet. */
export function useMapLayout() {
  const insets = useSafeAreaInsets();
  const [screenHeight, onScreenLayout] = useMeasuredHeight(
    useSafeAreaFrame().height,
  );
  const [controlsHeight, onControlsLayout] = useMeasuredHeight(
    insets.top + INITIAL_CONTROLS_HEIGHT,
  );
  const [cardHeight, onCardLayout] = useMeasuredHeight(INITIAL_CARD_HEIGHT);

  const maxCollapsedHeight = Math.max(
    screenHeight - controlsHeight - MIN_MAP_HEIGHT,
    screenHeight * MIN_CARD_SHARE,
  );
  const collapsedHeight = Math.min(cardHeight, maxCollapsedHeight);
  const mapHeight = screenHeight - controlsHeight - collapsedHeight;

  return {
    mapPadding: useMemo(
      () => ({ top: controlsHeight, bottom: collapsedHeight }),
      [controlsHeight, collapsedHeight],
    ),
    isCardClipped: cardHeight > collapsedHeight,
    buttonsBottom: collapsedHeight + ATTRIBUTION_HEIGHT,
    buttonsDirection:
      mapHeight < MIN_MAP_HEIGHT_FOR_STACKED_BUTTONS ? 'row' : 'column',
    sheetProps: {
      collapsedHeight,
      expandedHeight: screenHeight - insets.top,
      onCardLayout,
    },
    onScreenLayout,
    onControlsLayout,
  };
}

/** Keeps the last height while the view is hidden, when it measures 0. */
function useMeasuredHeight(initialHeight) {
  const [height, setHeight] = useState(initialHeight);
  const onLayout = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setHeight(layout.height);
  return [height, onLayout];
}
