import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color,
  isFilled,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[layoutStyles.centred, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color} isFilled={isFilled} />
    </Touchable>
  );
}
