export * from './AmountField';
export * from './DateFieldRow';
export * from './DeleteDialog';
export * from './DiscardDialog';
export * from './FormSheet';
export * from './parseAmount';
export * from './TextFieldRow';
export * from './useDateTimePicker';
