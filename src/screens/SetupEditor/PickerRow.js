import { Picker } from '@react-native-picker/picker';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { usePalette } from '../../context/PaletteContext';

function renderItems(options) {
  return options.map(({ value, label }) => (
    <Picker.Item key={value} value={value} label={label} />
  ));
}

/** On iOS the picker is a wheel, which the row opens in a sheet. */
function WheelPickerRow({ rowProps, options, selectedValue, onChange }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={rowProps.title} onClose={closeSheet}>
          <Picker
            accessibilityLabel={rowProps.title}
            selectedValue={selectedValue}
            onValueChange={onChange}
            itemStyle={{ color: palette.text }}
          >
            {renderItems(options)}
          </Picker>
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

/** On Android the picker opens its own dialog, so it covers the row and takes the tap. */
function DialogPickerRow({ rowProps, options, selectedValue, onChange }) {
  const palette = usePalette();
  const { title, value, description } = rowProps;

  return (
    <View>
      <ListRow
        {...rowProps}
        aria-hidden
        trailing={<ChevronRight size={18} color={palette.textSecondary} />}
      />
      <Picker
        accessibilityLabel={[title, value, description]
          .filter(Boolean)
          .join(', ')}
        mode="dialog"
        prompt={title}
        selectedValue={selectedValue}
        onValueChange={onChange}
        style={styles.transparentOverlay}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

/** A `ListRow` that chooses one of `options` (`{value, label}`) with the platform's picker. */
export function PickerRow({ options, selectedValue, onChange, ...rowProps }) {
  const Row = Platform.OS === 'ios' ? WheelPickerRow : DialogPickerRow;
  const { label } = options.find(option => option.value === selectedValue);
  return (
    <Row
      rowProps={{ ...rowProps, value: label }}
      options={options}
      selectedValue={selectedValue}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  transparentOverlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.004,
  },
});
