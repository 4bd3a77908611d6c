import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

/** Pressable converts `aria-label` to `accessibilityLabel`; Jest's View does not. */
export const getLabel = ({ props }) =>
  props['aria-label'] ?? props.accessibilityLabel;

export const getButton = name => screen.getByRole('button', { name });

export const queryButton = name => screen.queryByRole('button', { name });

export const getHeading = name => screen.getByRole('heading', { name });

/** A toast, a field error, or a banner that is not a button. */
export const getAlert = name => screen.getByRole('alert', { name });

export const getCard = () => screen.getByLabelText(/^Nearest (open )?spot, /);

export const getMap = () =>
  within(screen.getByLabelText('Map of spots with outlets'));

/** The labels of the spot and cluster pins, sorted. */
export const getPinLabels = () =>
  getMap().queryAllByRole('button').map(getLabel).sort();

export const getPinNames = () =>
  getPinLabels().map(label => label.split(', ')[0]);

/** The spot names of the visible rows, in order. Only a row has a star that names its spot. */
export const getRowNames = () =>
  screen
    .queryAllByLabelText(/^Favourite: /)
    .map(star => getLabel(star).replace('Favourite: ', ''));

/** What the screen reader was asked to speak since the launch. */
export const getAnnouncements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();
