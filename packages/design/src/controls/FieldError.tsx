import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Disclaimer } from '../feedback/Disclaimer';
import { useAnnouncement } from '../feedback/useAnnouncement';

interface FieldErrorProps {
  message?: string;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  return message ? (
    <Disclaimer role="alert" icon={CircleAlert} tone="danger" message={message} />
  ) : null;
}
