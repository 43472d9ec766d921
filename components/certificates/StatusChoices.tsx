import type { ReactNode } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { CERTIFICATE_STATUS_LABELS } from '@/constants/certificateLabels';
import type { CertificateStatus } from '@/services/api/generated';

interface StatusChoicesProps {
  statuses: CertificateStatus[];
  value: CertificateStatus;
  onChange: (status: CertificateStatus) => void;
}

export function StatusChoices({ statuses, value, onChange }: StatusChoicesProps): ReactNode {
  return (
    <FieldFrame label="Certificate status">
      {statuses.map((status) => (
        <ChoiceRow
          key={status}
          label={CERTIFICATE_STATUS_LABELS[status].label}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </FieldFrame>
  );
}
