import { ListGroup } from './ListGroup';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

/** A sheet that closes on a choice. Each option is `{value}` plus `OptionRow` props. */
export function OptionSheet({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup role="radiogroup">
        {options.map(({ value, ...rowProps }) => (
          <OptionRow
            key={value}
            isSelected={value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
            {...rowProps}
          />
        ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
