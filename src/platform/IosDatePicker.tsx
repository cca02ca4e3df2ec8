import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Button, Modal, StyleSheet, View} from 'react-native';
import {formatPickerDate, parsePickerDates} from './pickerDates';
import type {DatePickerProps} from './platformServices';

/** iOS offers a calendar view but no dialog, so this one imitates a system dialog. */
export function IosDatePicker(props: DatePickerProps): React.JSX.Element {
  const {locale, colorScheme, confirmLabel, cancelLabel, onConfirm, onCancel} = props;
  const {value, minimumDate, maximumDate} = parsePickerDates(props);
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <View style={[styles.dialog, styles[colorScheme]]}>
          <DateTimePicker
            mode="date"
            display="inline"
            locale={locale}
            themeVariant={colorScheme}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.buttons}>
            <Button title={cancelLabel} onPress={onCancel} />
            <Button
              title={confirmLabel}
              onPress={() => onConfirm(formatPickerDate(selectedDate))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#00000099'},
  dialog: {borderRadius: 16, padding: 8},
  light: {backgroundColor: '#FFFFFF'},
  dark: {backgroundColor: '#1C1C1E'},
  buttons: {flexDirection: 'row', justifyContent: 'space-between', padding: 8},
});
