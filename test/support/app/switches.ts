import { fireEvent, screen } from '@testing-library/react-native';

// Testing Library's role queries and `toBeChecked` recognize only the iOS host switch.

export function setSwitch(label, isOn) {
  return fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
}

export function isSwitchOn(label) {
  const { value: iosValue, on: androidValue } = screen.getByLabelText(label).props;
  return iosValue ?? androidValue;
}
