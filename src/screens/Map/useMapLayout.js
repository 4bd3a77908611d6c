import { useMemo, useState } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';

// Estimates for the first frame, before the views are measured.
const INITIAL_CONTROLS_HEIGHT = 104;
const INITIAL_CARD_HEIGHT = 240;

/** The map's logo and legal link, directly above the sheet. */
const ATTRIBUTION_HEIGHT = 36;
/** Room for the attribution and the map buttons, side by side or stacked. */
const MIN_MAP_HEIGHT = 90;
const MIN_MAP_HEIGHT_FOR_STACKED_BUTTONS = 220;

/** Divides the screen's height among the controls at the top, the visible map and the sheet. */
export function useMapLayout() {
  const insets = useSafeAreaInsets();
  const [screenHeight, setScreenHeight] = useState(useSafeAreaFrame().height);
  const [controlsHeight, setControlsHeight] = useState(
    insets.top + INITIAL_CONTROLS_HEIGHT,
  );
  const [cardHeight, setCardHeight] = useState(INITIAL_CARD_HEIGHT);

  const collapsedHeight = Math.min(
    cardHeight,
    screenHeight - controlsHeight - MIN_MAP_HEIGHT,
  );
  const mapHeight = screenHeight - controlsHeight - collapsedHeight;

  return {
    mapPadding: useMemo(
      () => ({ top: controlsHeight, bottom: collapsedHeight }),
      [controlsHeight, collapsedHeight],
    ),
    buttonsStyle: {
      bottom: collapsedHeight + ATTRIBUTION_HEIGHT,
      flexDirection:
        mapHeight < MIN_MAP_HEIGHT_FOR_STACKED_BUTTONS ? 'row' : 'column',
    },
    sheetProps: {
      collapsedHeight,
      expandedHeight: screenHeight - insets.top - SPACING.sm,
      onCardHeightChange: setCardHeight,
    },
    onScreenLayout: event => setScreenHeight(event.nativeEvent.layout.height),
    onControlsLayout: event =>
      setControlsHeight(event.nativeEvent.layout.height),
  };
}
