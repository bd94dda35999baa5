import { Banner } from './Banner';

interface FormFailureProps {
  message: string | null;
}

export function FormFailure({ message }: FormFailureProps) {
  return message ? (
    <Banner tone="danger" icon="error-outline" title={message} />
  ) : null;
}
