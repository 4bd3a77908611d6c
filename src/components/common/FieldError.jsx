import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <ThemedText role="alert" variant="caption" color="error">
      {message}
    </ThemedText>
  );
}
