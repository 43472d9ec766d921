import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ValueRow } from '@/components/ui/ValueRow';

interface UploadProgressProps {
  fraction: number;
  onCancel: () => void;
}

export function UploadProgress({ fraction, onCancel }: UploadProgressProps): ReactNode {
  return (
    <>
      <ValueRow label="Uploading" value={`${Math.round(fraction * 100)}%`} />
      <ProgressBar fraction={fraction} label="Upload progress" />
      <Button label="Cancel upload" variant="secondary" isCompact onPress={onCancel} />
    </>
  );
}
