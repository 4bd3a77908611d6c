import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message) {
  // Hidden tabs stay mounted and must be silent. A toast is outside every screen.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && (!navigation || navigation.isFocused())) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
