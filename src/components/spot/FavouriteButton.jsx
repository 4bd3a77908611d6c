import { IconButton } from '../common/IconButton';

export function FavouriteButton({ label, isFavourite, onPress, style }) {
  return (
    <IconButton
      icon="star"
      role="checkbox"
      label={label}
      aria-checked={isFavourite}
      isFilled={isFavourite}
      onPress={onPress}
      style={style}
    />
  );
}
