export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };

export default 'DateTimePicker';
