import Check from 'lucide-react-native/icons/check';
import { usePalette } from '../../context/PaletteContext';
import { ListRow } from './ListRow';

/** A `ListRow` that is one choice among several. */
export function OptionRow({ isSelected, isDisabled = false, ...props }) {
  const palette = usePalette();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      iconTone={isSelected ? 'primary' : 'muted'}
      titleColor={isDisabled ? 'textSecondary' : 'text'}
      trailing={isSelected ? <Check size={20} color={palette.primary} /> : null}
      {...props}
    />
  );
}
