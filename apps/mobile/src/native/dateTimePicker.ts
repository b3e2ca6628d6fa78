export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  title: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
